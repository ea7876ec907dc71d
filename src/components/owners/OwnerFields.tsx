import { useWatch, type Control } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { FieldRow } from '@/components/forms/FieldFrame';
import { MoreOptions } from '@/components/forms/MoreOptions';
import { NumberField } from '@/components/forms/NumberFields';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { MONTH_OPTIONS, toOptions } from '@/domain/forms/fields';
import { OWNER_KIND_LABELS } from '@/domain/portfolio/labels';
import type { OwnerFormValues } from '@/domain/portfolio/ownerForm';

const START_MONTH_OPTIONS = [{ value: '', label: 'Same as mine' }, ...MONTH_OPTIONS];

export function OwnerFields<Output>({
  control,
}: {
  control: Control<OwnerFormValues, unknown, Output>;
}) {
  const hasOwnTaxYear = useWatch({ control, name: 'taxYearStartMonth' }) !== '';
  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label="Kind"
        options={toOptions(OWNER_KIND_LABELS)}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="As on the title deed"
        autoCapitalize="words"
      />
      <NumberField
        control={control}
        name="taxRatePct"
        label="Tax rate"
        suffix="%"
        placeholder="0"
        hint="Used only to estimate tax on this owner’s rental profit."
        isLast={!hasOwnTaxYear}
      />
      <MoreOptions isInUse={hasOwnTaxYear}>
        <FieldRow>
          <SelectField
            control={control}
            name="taxYearStartMonth"
            label="Tax year starts"
            options={START_MONTH_OPTIONS}
          />
          {hasOwnTaxYear && (
            <NumberField
              control={control}
              name="taxYearStartDay"
              label="On day"
              placeholder="1"
              inputMode="numeric"
              isLast
            />
          )}
        </FieldRow>
      </MoreOptions>
    </>
  );
}
