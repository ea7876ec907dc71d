import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { View } from 'react-native';
import { RankingChart } from '@/components/charts/RankingChart';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { CurrencySwitch } from '@/components/ledger/CurrencySwitch';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { Text } from '@/components/ui/Text';
import { toOptions } from '@/domain/forms/fields';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { rankProperties } from '@/domain/portfolio/comparison';
import { isHeld } from '@/domain/portfolio/figures';
import { useCountry } from '@/hooks/account/useProfile';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import type { Property } from '@/lib/api/types';
import { ComparisonCard } from './ComparisonCard';

const MAX_BAR_COUNT = 8;

const METRIC_LABELS = {
  cashFlowCents: 'Cash flow',
  rentCents: 'Income',
  costsCents: 'Costs',
  grossYieldPct: 'Gross yield',
  netYieldPct: 'Net yield',
  equityCents: 'Equity',
  bondCents: 'Debt',
  loanToValuePct: 'Loan to value',
};
type Metric = keyof typeof METRIC_LABELS;
const OUTFLOW_METRICS: Metric[] = ['costsCents', 'bondCents', 'loanToValuePct'];

export function PropertyComparison({ properties }: { properties: Property[] }) {
  const { vocabulary } = useCountry();
  const currency = useActiveCurrency();
  const [metric, setMetric] = useState<Metric>('cashFlowCents');
  const [isAscending, setIsAscending] = useState(false);

  const comparable = properties.filter(
    (property) => isHeld(property) && property.currency === currency,
  );
  const ranking = rankProperties(comparable, metric, isAscending);
  const bars = ranking.slice(0, MAX_BAR_COUNT).map(({ property, figures }) => ({
    key: property.id,
    label: property.name,
    value: figures[metric] ?? 0,
    formattedValue: metric.endsWith('Pct')
      ? formatPercent(figures[metric])
      : formatMoney(figures[metric] ?? 0, currency),
  }));

  return (
    <ScreenList
      header={
        <>
          <CurrencySwitch />
          {bars.length > 0 && (
            <Card>
              <View className="-my-1 flex-row flex-wrap items-center justify-between">
                <FilterChip
                  label="Sort by"
                  options={toOptions(METRIC_LABELS)}
                  value={metric}
                  onChange={setMetric}
                />
                <Chip
                  role="button"
                  variant="inset"
                  icon={isAscending ? ArrowUpNarrowWide : ArrowDownWideNarrow}
                  label={isAscending ? 'Lowest first' : 'Highest first'}
                  onPress={() => setIsAscending(!isAscending)}
                />
              </View>
              <RankingChart
                bars={bars}
                color={OUTFLOW_METRICS.includes(metric) ? 'accent' : 'chart'}
              />
              <Text variant="caption" color="muted">
                {ranking.length > bars.length && `The first ${bars.length} of ${ranking.length}. `}
                Cash flow is a month’s income less costs and the {vocabulary.bond} payment.
              </Text>
            </Card>
          )}
        </>
      }
      data={ranking}
      keyExtractor={({ property }) => property.id}
      renderItem={({ item, index }) => <ComparisonCard {...item} rank={index + 1} />}
      ItemSeparatorComponent={CardGap}
      ListEmptyComponent={
        <EmptyState
          icon={Scale}
          title="Nothing to compare"
          message={`None of these properties is still owned and valued in ${currency}.`}
        />
      }
    />
  );
}
