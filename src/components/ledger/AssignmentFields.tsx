import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { ChipField } from '@/components/forms/ChoiceFields';
import { SelectField } from '@/components/forms/SelectField';
import { OwnerField } from '@/components/owners/OwnerField';
import { toRecordOptions } from '@/domain/forms/fields';
import { NO_PROPERTY, type AssignmentValues } from '@/domain/ledger/assignment';
import { useProfile } from '@/hooks/account/useProfile';
import { useDefaultOwnerId } from '@/hooks/owners/useOwners';
import { useProperties } from '@/hooks/properties/useProperties';
import { useAppSelector } from '@/hooks/records/useRecords';
import { selectCurrencies } from '@/store/ledgerSelectors';

interface AssignmentFieldsProps<Values extends AssignmentValues, Output> {
  control: Control<Values, unknown, Output>;
  initialOwnerId: string;
  setOwnerId: (ownerId: string) => void;
}

/** The property field. A record without a property also gets the owner and currency fields. */
export function AssignmentFields<Values extends AssignmentValues, Output>({
  control,
  initialOwnerId,
  setOwnerId,
}: AssignmentFieldsProps<Values, Output>) {
  const properties = useProperties();
  const defaultOwnerId = useDefaultOwnerId();
  const currencies = [...new Set([useProfile().currency, ...useAppSelector(selectCurrencies)])];
  const [propertyField, ownerField, currencyField] = [
    'propertyId',
    'ownerId',
    'currency',
  ] as FieldPath<Values>[];
  const propertyId = useWatch({ control, name: propertyField });

  function preselectOwner(): void {
    if (initialOwnerId === '' && defaultOwnerId) setOwnerId(defaultOwnerId);
  }

  return (
    <>
      <SelectField
        control={control}
        name={propertyField}
        label="Property"
        placeholder="Choose a property"
        options={[...toRecordOptions(properties), { value: NO_PROPERTY, label: 'No property' }]}
        onEdit={preselectOwner}
      />
      {propertyId === NO_PROPERTY && (
        <>
          <OwnerField
            control={control}
            name={ownerField}
            label="Owner"
            initialOwnerId={initialOwnerId}
            onCreated={setOwnerId}
          />
          {currencies.length > 1 && (
            <ChipField
              control={control}
              name={currencyField}
              label="Currency"
              options={currencies.map((currency) => ({ value: currency, label: currency }))}
            />
          )}
        </>
      )}
    </>
  );
}
