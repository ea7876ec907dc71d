import { memo } from 'react';
import { View } from 'react-native';
import { PairedBarChart } from '@/components/charts/PairedBarChart';
import { Card } from '@/components/ui/Card';
import { getSignColor } from '@/components/ui/Figure';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatDateRange } from '@/domain/dates/formatDate';
import { getLedgerRange, type Ledger, type LedgerFilter } from '@/domain/ledger/ledger';
import { listPeriodTotals, type PeriodTotals } from '@/domain/ledger/periods';
import { formatMoney } from '@/domain/money/formatMoney';
import { formatCount, joinDetails } from '@/domain/text';
import { UntaxedNote } from './UntaxedNote';

export const LedgerSummaryCard = memo(function LedgerSummaryCard({
  ledger,
  filter,
}: {
  ledger: Ledger;
  filter: LedgerFilter;
}) {
  const { currency } = filter;
  const matchedRange = getLedgerRange(ledger.months.map(({ transactions }) => transactions));
  if (!matchedRange) return null;

  const range = filter.range ?? matchedRange;
  const periods = listPeriodTotals(ledger.months, range);
  const describePeriod = ({ name, incomeCents, expenseCents }: PeriodTotals): string =>
    `${name}: ${formatMoney(incomeCents, currency)} in, ${formatMoney(expenseCents, currency)} out`;

  return (
    <Card>
      <StatRow>
        <Stat dotColor="chart" label="Income" value={formatMoney(ledger.incomeCents, currency)} />
        <Stat
          dotColor="accent"
          label="Expenses"
          value={formatMoney(ledger.expenseCents, currency)}
        />
        <Stat
          label="Net"
          value={formatMoney(ledger.netCents, currency, { showPlus: true })}
          color={getSignColor(ledger.netCents)}
        />
      </StatRow>
      <PairedBarChart
        description={periods.map(describePeriod).join('. ')}
        pairs={periods.map((period) => ({
          label: period.shortName,
          firstCents: period.incomeCents,
          secondCents: period.expenseCents,
        }))}
        formatTooltip={(index) => describePeriod(periods[index])}
      />
      <View className="gap-1">
        <Text variant="caption" color="muted">
          {joinDetails(formatDateRange(range), formatCount(ledger.transactionCount, 'transaction'))}
        </Text>
        <UntaxedNote filter={filter} />
      </View>
    </Card>
  );
});
