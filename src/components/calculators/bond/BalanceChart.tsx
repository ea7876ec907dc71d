import { ChartCard } from '@/components/charts/ChartCard';
import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import {
  hasSavings,
  type BondComparison,
  type BondSchedule,
} from '@/domain/calculators/bondSchedule';
import { formatDuration, formatTimeAhead, formatYearTick } from '@/domain/calculators/labels';
import { chooseLabelCount } from '@/domain/charts/axis';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { formatMoney } from '@/domain/money/formatMoney';
import { joinDetails } from '@/domain/text';
import type { Currency } from '@/lib/api/types';

const LEGEND = [
  { label: 'With extra', dotColor: 'chart' },
  { label: 'Without', dotColor: 'muted' },
] as const;

interface BalanceChartProps {
  comparison: BondComparison;
  currency: Currency;
}

export function BalanceChart({ comparison, currency }: BalanceChartProps) {
  const { schedule, baseSchedule } = comparison;
  const yearCount = baseSchedule.years.length;
  const yearEndMonths = baseSchedule.years.map(({ year }) => year * MONTHS_PER_YEAR);
  const months = [
    ...new Set([0, schedule.payoffMonths, baseSchedule.payoffMonths, ...yearEndMonths]),
  ].sort((left, right) => left - right);
  const listBalances = ({ balancesCents, payoffMonths }: BondSchedule): number[] =>
    months.filter((month) => month <= payoffMonths).map((month) => balancesCents[month]);

  const series: LineSeries[] = [
    { valuesCents: listBalances(schedule), color: 'chart', style: 'area' },
  ];
  if (hasSavings(comparison))
    series.push({ valuesCents: listBalances(baseSchedule), color: 'muted', style: 'dashed' });

  return (
    <ChartCard title="Balance" legend={hasSavings(comparison) ? LEGEND : []}>
      <LineChart
        description={`The balance falls from ${formatMoney(schedule.principalCents, currency)} to zero in ${formatDuration(schedule.payoffMonths)}`}
        xValues={months}
        series={series}
        markerIndex={months.indexOf(schedule.payoffMonths)}
        xLabelCount={chooseLabelCount(yearCount)}
        formatXLabel={(month) => formatYearTick(month / MONTHS_PER_YEAR, yearCount)}
        formatTooltip={(index) =>
          joinDetails(
            formatTimeAhead(months[index]),
            formatMoney(series[0].valuesCents[index] ?? 0, currency),
          )
        }
      />
    </ChartCard>
  );
}
