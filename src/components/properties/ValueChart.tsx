import { LineChart } from '@/components/charts/LineChart';
import { Notice } from '@/components/ui/Notice';
import { fromDayNumber, getYear, toDayNumber, type IsoDate } from '@/domain/dates/calendar';
import { formatDate, formatDayAndMonth, formatShortMonth } from '@/domain/dates/formatDate';
import { formatMoney } from '@/domain/money/formatMoney';
import { listValuePoints } from '@/domain/portfolio/valueHistory';
import { useValuations } from '@/hooks/properties/useProperties';
import { useToday } from '@/hooks/useToday';
import type { Property } from '@/lib/api/types';

const MAX_LABEL_COUNT = 4;

/** Uses the coarsest unit that keeps neighbouring labels distinct. */
function formatAxisDate(date: IsoDate, daysPerLabel: number): string {
  if (daysPerLabel > 366) return String(getYear(date));
  return daysPerLabel > 31 ? formatShortMonth(date) : formatDayAndMonth(date);
}

export function ValueChart({ property }: { property: Property }) {
  const points = listValuePoints(property, useValuations(property.id), useToday());
  if (points.length < 2)
    return (
      <Notice message="Add the purchase price and date, or an earlier valuation, to see its value over time." />
    );

  const dayNumbers = points.map(({ date }) => toDayNumber(date));
  const spanDays = dayNumbers[points.length - 1] - dayNumbers[0];
  const labelCount = Math.min(MAX_LABEL_COUNT, spanDays + 1);
  const describePoint = (index: number): string =>
    `${formatMoney(points[index].valueCents, property.currency)} on ${formatDate(points[index].date)}`;

  return (
    <LineChart
      description={`Value over time, from ${describePoint(0)} to ${describePoint(points.length - 1)}`}
      height={108}
      xValues={dayNumbers}
      xLabelCount={labelCount}
      series={[
        { valuesCents: points.map(({ valueCents }) => valueCents), color: 'chart', style: 'area' },
      ]}
      formatXLabel={(dayNumber) =>
        formatAxisDate(fromDayNumber(Math.round(dayNumber)), spanDays / (labelCount - 1))
      }
      formatTooltip={describePoint}
    />
  );
}
