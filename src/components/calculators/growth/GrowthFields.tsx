import { useWatch, type Control } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { FieldRow } from '@/components/forms/FieldFrame';
import { MoreOptions } from '@/components/forms/MoreOptions';
import { AmountField, NumberField, SignedNumberField } from '@/components/forms/NumberFields';
import { Card } from '@/components/ui/Card';
import type { GrowthFormValues } from '@/domain/calculators/growthForm';
import { REPAYMENT_OPTIONS } from '@/domain/portfolio/labels';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { CalculatorSource } from '@/hooks/calculators/useCalculatorSource';

interface GrowthFieldsProps<Inputs> {
  control: Control<GrowthFormValues, unknown, Inputs>;
  source: CalculatorSource;
}

function PropertyFields<Inputs>({ control, source }: GrowthFieldsProps<Inputs>) {
  const { vocabulary } = useCountry();
  const loan = useWatch({ control, name: 'loan' });
  const amountProps = { control, currency: source.country.currency };

  return (
    <>
      <FieldRow>
        <AmountField {...amountProps} name="valueCents" label="Value today" />
        <AmountField
          {...amountProps}
          name="loan.balanceCents"
          label={`${capitalizeText(vocabulary.bond)} balance`}
          placeholder="0"
        />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="loan.annualRatePct" label="Interest rate" suffix="%" />
        <NumberField
          control={control}
          name="loan.termMonths"
          label="Term left"
          suffix="years"
          isLast
        />
      </FieldRow>
      <MoreOptions isInUse={loan.repaymentType !== 'repayment' || loan.paymentOverrideCents !== ''}>
        <SegmentedField
          control={control}
          name="loan.repaymentType"
          label="Repayment type"
          options={REPAYMENT_OPTIONS}
        />
        <AmountField
          {...amountProps}
          name="loan.paymentOverrideCents"
          label="Actual monthly payment"
          placeholder="As calculated"
          isLast
        />
      </MoreOptions>
    </>
  );
}

export function GrowthFields<Inputs>({ control, source }: GrowthFieldsProps<Inputs>) {
  const isPortfolio = source.portfolio !== undefined;
  return (
    <Card>
      <FieldRow>
        <SignedNumberField control={control} name="growthPct" label="Growth a year" suffix="%" />
        <NumberField
          control={control}
          name="yearCount"
          label="Look ahead"
          suffix="years"
          inputMode="numeric"
          isLast={isPortfolio}
        />
      </FieldRow>
      {!isPortfolio && <PropertyFields control={control} source={source} />}
    </Card>
  );
}
