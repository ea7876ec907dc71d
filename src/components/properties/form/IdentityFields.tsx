import { useWatch } from 'react-hook-form';
import { ChipField, RadioField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { NewOwnerButton } from '@/components/owners/NewOwnerButton';
import { Card } from '@/components/ui/Card';
import { toOptions, toRecordOptions } from '@/domain/forms/fields';
import { getPropertyTypeLabels } from '@/domain/portfolio/labels';
import { useCountry } from '@/hooks/account/useProfile';
import { useAssignableOwners } from '@/hooks/owners/useOwners';
import type { PropertyEditor } from '@/hooks/properties/usePropertyForm';
import { useToday } from '@/hooks/useToday';

const OWNER_CHANGE_OPTIONS = [
  {
    value: 'correction',
    label: 'I’m correcting a mistake',
    detail: 'All its transactions move to this owner.',
  },
  {
    value: 'transfer',
    label: 'It was transferred',
    detail: 'Earlier transactions stay with the old owner.',
  },
];

export function IdentityFields({
  form: { control, setValue },
  draft,
  storedProperty,
}: PropertyEditor) {
  const { vocabulary } = useCountry();
  const today = useToday();
  const owners = useAssignableOwners(draft.ownerId);
  const [ownerId, ownerChange] = useWatch({ control, name: ['ownerId', 'ownerChange'] });

  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Street, building or nickname"
        autoCapitalize="words"
      />
      <ChipField
        control={control}
        name="type"
        label="Type"
        options={toOptions(getPropertyTypeLabels(vocabulary))}
      />
      <SelectField
        control={control}
        name="ownerId"
        label="Owner"
        placeholder={owners.length > 0 ? 'Choose an owner' : 'Add an owner first'}
        options={toRecordOptions(owners)}
      />
      <NewOwnerButton
        onCreated={(id) => setValue('ownerId', id, { shouldDirty: true, shouldValidate: true })}
      />
      {storedProperty && ownerId !== draft.ownerId && (
        <>
          <RadioField
            control={control}
            name="ownerChange"
            label="Why is the owner changing?"
            options={OWNER_CHANGE_OPTIONS}
          />
          {ownerChange === 'transfer' && (
            <DateField
              control={control}
              name="transferDate"
              label="Transfer date"
              maxDate={today}
            />
          )}
        </>
      )}
    </Card>
  );
}
