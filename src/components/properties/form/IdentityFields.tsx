import { useWatch } from 'react-hook-form';
import { ChipField, RadioField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { OwnerField } from '@/components/owners/OwnerField';
import { Card } from '@/components/ui/Card';
import { toOptions } from '@/domain/forms/fields';
import { getPropertyTypeLabels } from '@/domain/portfolio/labels';
import { useCountry } from '@/hooks/account/useProfile';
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
      <OwnerField
        control={control}
        name="ownerId"
        label="Owner"
        initialOwnerId={draft.ownerId}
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
