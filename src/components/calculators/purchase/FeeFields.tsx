import { AmountField, NumberField } from '@/components/forms/NumberFields';
import { SelectField } from '@/components/forms/SelectField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeFeeDates, ROUNDING_LABELS } from '@/domain/calculators/labels';
import { toOptions } from '@/domain/forms/fields';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { calculatePct } from '@/domain/money/ratio';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { PurchaseForm } from '@/hooks/calculators/usePurchaseForm';

/** An empty field uses the region's figure for the price, which its placeholder shows. */
export function FeeFields({ form }: { form: PurchaseForm }) {
  const { vocabulary } = useCountry();
  const { control, currency, region, costs, values } = form;
  const bondFee = region.bondFees.at(0);

  return (
    <Card>
      <Text variant="caption" color="muted">
        Have a quote? Type over any figure. Changes apply to this calculation only.
      </Text>
      <NumberField
        control={control}
        name="legalFeePct"
        label="Legal fees"
        suffix="% of the price"
        placeholder={costs && calculatePct(costs.legalFeeCents, costs.priceCents)?.toFixed(2)}
        hint={describeFeeDates(region.legalFee)}
      />
      <AmountField
        control={control}
        name="deedsFeeCents"
        label="Deed registration"
        currency={currency}
        placeholder={costs && formatAmountInput(costs.deedsFeeCents)}
        hint={describeFeeDates(region.deedsFee)}
      />
      <AmountField
        control={control}
        name="bondFeesCents"
        label={`${capitalizeText(vocabulary.bond)} registration`}
        currency={currency}
        placeholder={costs && formatAmountInput(costs.bondFeesCents)}
        hint={bondFee ? describeFeeDates(bondFee) : 'None assumed'}
      />
      <AmountField
        control={control}
        name="otherCostsCents"
        label="Other costs"
        currency={currency}
        placeholder="0"
        hint="Lender’s fees, inspections and repairs"
        isLast
      />
      {values.taxes.length > 0 && (
        <SelectField
          control={control}
          name="rounding"
          label="Tax is rounded"
          options={toOptions(ROUNDING_LABELS)}
        />
      )}
    </Card>
  );
}
