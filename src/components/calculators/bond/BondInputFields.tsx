import type { Control } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { FieldRow } from '@/components/forms/FieldFrame';
import { AmountField, NumberField } from '@/components/forms/NumberFields';
import { Card } from '@/components/ui/Card';
import type { Country } from '@/constants/countries';
import type { Compounding } from '@/domain/calculators/bond';
import type { BondFormValues } from '@/domain/calculators/bondForm';
import { toOptions } from '@/domain/forms/fields';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';

const COMPOUNDING_OPTIONS = toOptions<Compounding>({
  monthly: 'Monthly',
  halfYearly: 'Half-yearly',
});

interface BondInputFieldsProps<Inputs> {
  control: Control<BondFormValues, unknown, Inputs>;
  country: Country;
}

export function BondInputFields<Inputs>({ control, country }: BondInputFieldsProps<Inputs>) {
  const { vocabulary } = useCountry();
  const amountProps = { control, currency: country.currency };

  return (
    <Card>
      <FieldRow>
        <AmountField
          {...amountProps}
          name="principalCents"
          label={`${capitalizeText(vocabulary.bond)} amount`}
        />
        <NumberField control={control} name="annualRatePct" label="Interest rate" suffix="%" />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="termMonths" label="Term" suffix="years" />
        <AmountField
          {...amountProps}
          name="extraMonthlyCents"
          label="Extra each month"
          placeholder="0"
        />
      </FieldRow>
      <FieldRow>
        <AmountField {...amountProps} name="lumpSumCents" label="Lump sum" placeholder="0" />
        <NumberField
          control={control}
          name="lumpSumMonth"
          label="Lump sum after"
          suffix="years"
          placeholder="0"
          isLast
        />
      </FieldRow>
      {country.hasHalfYearlyCompounding && (
        <SegmentedField
          control={control}
          name="compounding"
          label="Compounding"
          options={COMPOUNDING_OPTIONS}
          hint="Fixed rates compound half-yearly, and variable rates usually monthly."
        />
      )}
    </Card>
  );
}
