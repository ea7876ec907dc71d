import { getResultColor, ResultCard } from '@/components/calculators/ResultCard';
import { ChartCard } from '@/components/charts/ChartCard';
import { RankingChart, type RankingBar } from '@/components/charts/RankingChart';
import { Divider } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { ColorToken } from '@/constants/theme';
import type { DealFigures } from '@/domain/calculators/buyToLet';
import { formatOptionalMoney } from '@/domain/calculators/labels';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { Currency } from '@/lib/api/types';

export function DealSummary({ deal, currency }: { deal?: DealFigures; currency: Currency }) {
  return (
    <ResultCard
      label="Monthly cash flow"
      value={deal && formatMoney(deal.cashFlowCents, currency, { showPlus: true })}
      color={getResultColor(deal?.cashFlowCents)}
      details={[
        { label: 'Net yield', value: deal && formatPercent(deal.netYieldPct) },
        { label: 'Cash on cash', value: deal && formatPercent(deal.cashOnCashPct) },
      ]}
    />
  );
}

export function DealBreakdown({ deal, currency }: { deal: DealFigures; currency: Currency }) {
  const { vocabulary } = useCountry();
  const buildBar = (label: string, value: number, color?: ColorToken): RankingBar => ({
    key: label,
    label,
    value,
    color,
    formattedValue: formatMoney(value, currency),
  });

  return (
    <ChartCard title="Each month">
      <RankingChart
        bars={[
          buildBar('Rent after vacancy', deal.collectedRentCents),
          buildBar(`${capitalizeText(vocabulary.bond)} payment`, deal.bondPaymentCents, 'accent'),
          buildBar('Running costs', deal.costsCents, 'accent'),
        ]}
      />
      <Divider />
      <StatRow>
        <Stat label="Gross yield" value={formatPercent(deal.grossYieldPct)} />
        <Stat label="Cash invested" value={formatMoney(deal.cashInvestedCents, currency)} />
        <Stat
          label="Break-even rent"
          value={formatOptionalMoney(deal.breakEvenRentCents, currency)}
        />
      </StatRow>
    </ChartCard>
  );
}
