import { ResultCard } from '@/components/calculators/ResultCard';
import { ChartCard } from '@/components/charts/ChartCard';
import { DonutChart, type DonutSlice } from '@/components/charts/DonutChart';
import { ListCard } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/Stat';
import type { ColorToken } from '@/constants/theme';
import type { PurchaseCosts } from '@/domain/calculators/purchaseCosts';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { calculatePct } from '@/domain/money/ratio';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { Currency } from '@/lib/api/types';

interface CostsProps {
  costs: PurchaseCosts;
  currency: Currency;
}

export function PurchaseSummary({
  costs,
  currency,
}: {
  costs?: PurchaseCosts;
  currency: Currency;
}) {
  const { vocabulary } = useCountry();
  return (
    <ResultCard
      label="Cash needed"
      value={costs && formatMoney(costs.cashNeededCents, currency)}
      details={[
        {
          label: `Your ${vocabulary.buyerDeposit}`,
          value: costs && formatMoney(costs.depositCents, currency),
        },
        { label: 'Taxes and fees', value: costs && formatMoney(costs.costsCents, currency) },
      ]}
    />
  );
}

export function CashChart({ costs, currency }: CostsProps) {
  const { vocabulary } = useCountry();
  const buildSlice = (label: string, value: number, color: ColorToken): DonutSlice => ({
    label,
    value,
    color,
    formattedValue: formatMoney(value, currency),
  });

  return (
    <ChartCard title="Where the cash goes">
      <DonutChart
        centerValue={formatPercent(calculatePct(costs.cashNeededCents, costs.priceCents))}
        centerLabel="of the price"
        slices={[
          buildSlice(capitalizeText(vocabulary.buyerDeposit), costs.depositCents, 'chart'),
          buildSlice('Taxes', costs.taxCents, 'accent'),
          buildSlice('Fees', costs.feesCents, 'muted'),
        ]}
      />
    </ChartCard>
  );
}

export function CostList({ costs, currency }: CostsProps) {
  const { vocabulary } = useCountry();
  const formatAmount = (cents: number): string => formatMoney(cents, currency, { showCents: true });

  return (
    <ListCard>
      {costs.taxLines.map(({ name, amountCents }) => (
        <ValueRow key={name} label={name} value={formatAmount(amountCents)} />
      ))}
      <ValueRow label="Legal fees" value={formatAmount(costs.legalFeeCents)} />
      <ValueRow label="Deed registration" value={formatAmount(costs.deedsFeeCents)} />
      {costs.bondFeesCents > 0 && (
        <ValueRow
          label={`${capitalizeText(vocabulary.bond)} registration`}
          value={formatAmount(costs.bondFeesCents)}
        />
      )}
      {costs.otherCostsCents > 0 && (
        <ValueRow label="Other costs" value={formatAmount(costs.otherCostsCents)} />
      )}
      <ValueRow isTotal label="Total costs" value={formatAmount(costs.costsCents)} />
    </ListCard>
  );
}
