import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { SelectField } from '@/components/forms/SelectField';
import { NewOwnerButton } from '@/components/owners/NewOwnerButton';
import { toRecordOptions } from '@/domain/forms/fields';
import { NO_PROPERTY, type AssignmentValues } from '@/domain/ledger/assignment';
import { useAssignableOwners } from '@/hooks/owners/useOwners';
import { useProperties } from '@/hooks/properties/useProperties';

interface AssignmentFieldsProps<Values extends AssignmentValues, Output> {
  control: Control<Values, unknown, Output>;
  initialOwnerId: string;
  onOwnerCreated: (ownerId: string) => void;
}

/** The property field, and the owner field for a record without a property. */
export function AssignmentFields<Values extends AssignmentValues, Output>({
  control,
  initialOwnerId,
  onOwnerCreated,
}: AssignmentFieldsProps<Values, Output>) {
  const properties = useProperties();
  const owners = useAssignableOwners(initialOwnerId);
  const [propertyField, ownerField] = ['propertyId', 'ownerId'] as FieldPath<Values>[];
  const propertyId = useWatch({ control, name: propertyField });

  return (
    <>
      <SelectField
        control={control}
        name={propertyField}
        label="Property"
        placeholder="Choose a property"
        options={[...toRecordOptions(properties), { value: NO_PROPERTY, label: 'No property' }]}
      />
      {propertyId === NO_PROPERTY && (
        <>
          <SelectField
            control={control}
            name={ownerField}
            label="Owner"
            placeholder="Choose an owner"
            options={toRecordOptions(owners)}
          />
          <NewOwnerButton onCreated={onOwnerCreated} />
        </>
      )}
    </>
  );
}
