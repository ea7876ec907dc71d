import { getResultColor, ResultCard } from '@/components/calculators/ResultCard';
import { ChartCard } from '@/components/charts/ChartCard';
import { LineChart } from '@/components/charts/LineChart';
import { ListCard } from '@/components/ui/Card';
import { getDeficitColor, getSignColor } from '@/components/ui/Figure';
import { ValueRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { GrowthYear } from '@/domain/calculators/growth';
import { formatTimeAhead, formatYearTick } from '@/domain/calculators/labels';
import { chooseLabelCount } from '@/domain/charts/axis';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { formatMoney } from '@/domain/money/formatMoney';
import { capitalizeText, formatCount, joinDetails } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { Currency } from '@/lib/api/types';

interface ProjectionProps {
  years: GrowthYear[];
  currency: Currency;
}

export function GrowthSummary({
  finalYear,
  currency,
}: {
  finalYear?: GrowthYear;
  currency: Currency;
}) {
  const { vocabulary } = useCountry();
  return (
    <ResultCard
      label={finalYear ? `Value in ${formatCount(finalYear.year, 'year')}` : 'Future value'}
      value={finalYear && formatMoney(finalYear.valueCents, currency)}
      details={[
        {
          label: 'Equity then',
          value: finalYear && formatMoney(finalYear.equityCents, currency),
          color: getResultColor(finalYear?.equityCents),
        },
        {
          label: `${capitalizeText(vocabulary.bond)} left`,
          value: finalYear && formatMoney(finalYear.bondCents, currency),
        },
      ]}
    />
  );
}

export function GrowthChart({ years, currency }: ProjectionProps) {
  const { vocabulary } = useCountry();
  const yearCount = years.length - 1;

  function describeYear(index: number): string {
    const { year, valueCents, equityCents } = years[index];
    const valueText = joinDetails(
      formatTimeAhead(year * MONTHS_PER_YEAR),
      formatMoney(valueCents, currency),
    );
    return `${valueText}\nEquity ${formatMoney(equityCents, currency)}`;
  }

  return (
    <ChartCard
      title="Projection"
      legend={[
        { label: 'Value', dotColor: 'chart' },
        { label: capitalizeText(vocabulary.bond), dotColor: 'accent' },
      ]}
    >
      <LineChart
        height={150}
        description={`Projected value. ${describeYear(0)}. ${describeYear(yearCount)}`}
        xValues={years.map(({ year }) => year)}
        series={[
          {
            valuesCents: years.map(({ valueCents }) => valueCents),
            color: 'chart',
            style: 'range',
          },
          { valuesCents: years.map(({ bondCents }) => bondCents), color: 'accent', style: 'area' },
        ]}
        includesZero
        xLabelCount={chooseLabelCount(yearCount)}
        formatXLabel={(year) => formatYearTick(year, yearCount)}
        formatTooltip={describeYear}
      />
      <Text variant="caption" color="muted">
        The gap between the lines is your equity.
      </Text>
    </ChartCard>
  );
}

/** Where the change in equity comes from. */
export function GrowthSources({ years, currency }: ProjectionProps) {
  const { vocabulary } = useCountry();
  const [firstYear] = years;
  const finalYear = years[years.length - 1];
  const getChangeProps = (cents: number) => ({
    value: formatMoney(cents, currency, { showPlus: true }),
    color: getSignColor(cents),
  });
  const getEquityProps = ({ equityCents }: GrowthYear) => ({
    value: formatMoney(equityCents, currency),
    color: getDeficitColor(equityCents),
  });

  return (
    <ListCard>
      <ValueRow label="Equity today" {...getEquityProps(firstYear)} />
      <ValueRow
        label="Change in value"
        {...getChangeProps(finalYear.valueCents - firstYear.valueCents)}
      />
      <ValueRow
        label={`${capitalizeText(vocabulary.bond)} repaid`}
        {...getChangeProps(firstYear.bondCents - finalYear.bondCents)}
      />
      <ValueRow
        isTotal
        label={`Equity in ${formatCount(finalYear.year, 'year')}`}
        {...getEquityProps(finalYear)}
      />
    </ListCard>
  );
}
