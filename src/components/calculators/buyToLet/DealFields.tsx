import { DepositField } from '@/components/calculators/DepositField';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { FieldRow } from '@/components/forms/FieldFrame';
import { AmountField, NumberField } from '@/components/forms/NumberFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { DealFigures } from '@/domain/calculators/buyToLet';
import { getRegion } from '@/domain/calculators/transferDuty';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { REPAYMENT_OPTIONS } from '@/domain/portfolio/labels';
import type { DealsEditor } from '@/hooks/calculators/useDeals';
import type { Currency } from '@/lib/api/types';

interface DealFieldsProps {
  editor: DealsEditor;
  deal: DealFigures | undefined;
  currency: Currency;
}

export function DealFields({ editor, deal, currency }: DealFieldsProps) {
  const { form, selectedIndex, removeDeal } = editor;
  const { control, values } = form;
  const path = `deals.${selectedIndex}` as const;
  const amountProps = { control, currency };

  return (
    <Card>
      <FieldRow>
        <AmountField {...amountProps} name={`${path}.priceCents`} label="Price" />
        <DepositField
          {...amountProps}
          name={`${path}.depositCents`}
          depositCents={deal?.depositCents}
        />
      </FieldRow>
      <FieldRow>
        <AmountField {...amountProps} name={`${path}.rentCents`} label="Monthly rent" />
        <AmountField
          {...amountProps}
          name={`${path}.costsCents`}
          label="Monthly costs"
          placeholder="0"
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name={`${path}.annualRatePct`}
          label="Interest rate"
          suffix="%"
        />
        <NumberField control={control} name={`${path}.termMonths`} label="Term" suffix="years" />
      </FieldRow>
      <SegmentedField
        control={control}
        name={`${path}.repaymentType`}
        label="Repayment type"
        options={REPAYMENT_OPTIONS}
      />
      <FieldRow>
        <NumberField
          control={control}
          name={`${path}.vacancyPct`}
          label="Vacancy"
          suffix="%"
          placeholder="0"
        />
        <AmountField
          {...amountProps}
          name={`${path}.purchaseCostsCents`}
          label="Purchase costs"
          placeholder={deal && formatAmountInput(deal.purchaseCostsCents)}
          isLast
        />
      </FieldRow>
      <Text variant="caption" color="muted">
        Purchase costs are estimated ({getRegion(values).name}) until you enter your own.
      </Text>
      {removeDeal && (
        <Button variant="destructiveText" isCompact label="Remove this deal" onPress={removeDeal} />
      )}
    </Card>
  );
}
