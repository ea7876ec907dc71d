import Percent from 'lucide-react-native/icons/percent';
import { EstimateNote } from '@/components/calculators/EstimateNote';
import { getResultColor, ResultCard } from '@/components/calculators/ResultCard';
import { ChartCard } from '@/components/charts/ChartCard';
import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import { Card, ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { describeTotalBreakEven, formatDebtCover } from '@/domain/calculators/labels';
import {
  MAX_RATE_RISE_PCT,
  RATE_RISE_STEP_PCT,
  type StressResult,
} from '@/domain/calculators/stressTest';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { formatCount, joinDetails } from '@/domain/text';
import type { StressTest } from '@/hooks/calculators/useStressTest';
import { StressStats } from './PropertyStressCard';

const VALUE_DROP_STEP_PCT = 5;
const MAX_VALUE_DROP_PCT = 60;
const LEGEND = [
  { label: 'With vacancy', dotColor: 'chart' },
  { label: 'Fully let', dotColor: 'muted' },
] as const;

function ScenarioSteppers({ scenario, setScenario }: StressTest) {
  return (
    <ListCard>
      <Stepper
        label="Rate rise"
        valueText={`+${formatCount(scenario.rateRisePct, 'point')}`}
        value={scenario.rateRisePct}
        step={RATE_RISE_STEP_PCT}
        max={MAX_RATE_RISE_PCT}
        onChange={(rateRisePct) => setScenario({ ...scenario, rateRisePct })}
      />
      <Stepper
        label="Vacancy"
        valueText={`${formatCount(scenario.vacantMonths, 'month')} a year`}
        value={scenario.vacantMonths}
        step={1}
        max={MONTHS_PER_YEAR}
        onChange={(vacantMonths) => setScenario({ ...scenario, vacantMonths })}
      />
      <Stepper
        label="Fall in value"
        valueText={`${scenario.valueDropPct}%`}
        value={scenario.valueDropPct}
        step={VALUE_DROP_STEP_PCT}
        max={MAX_VALUE_DROP_PCT}
        onChange={(valueDropPct) => setScenario({ ...scenario, valueDropPct })}
      />
    </ListCard>
  );
}

function RateChart({ baseline, result, scenario, currency }: StressTest) {
  const { rateCurve, total } = result;
  const hasVacancy = scenario.vacantMonths > 0;
  const listCashFlows = (source: StressResult): number[] =>
    source.rateCurve.map(({ cashFlowCents }) => cashFlowCents);
  const series: LineSeries[] = [
    { valuesCents: listCashFlows(result), color: 'chart', style: 'line' },
  ];
  if (hasVacancy)
    series.push({ valuesCents: listCashFlows(baseline), color: 'muted', style: 'dashed' });

  return (
    <ChartCard title="As rates rise" legend={hasVacancy ? LEGEND : []}>
      <LineChart
        description={`Monthly cash flow as rates rise. ${describeTotalBreakEven(total)}`}
        xValues={rateCurve.map(({ rateRisePct }) => rateRisePct)}
        series={series}
        includesZero
        markerIndex={scenario.rateRisePct / RATE_RISE_STEP_PCT}
        xLabelCount={6}
        formatXLabel={(risePct) => (risePct === 0 ? 'Now' : `+${risePct}`)}
        formatTooltip={(index) =>
          joinDetails(
            `+${formatCount(rateCurve[index].rateRisePct, 'point')}`,
            formatMoney(rateCurve[index].cashFlowCents, currency),
          )
        }
      />
      <Notice
        tone={total.cashFlowCents < 0 ? 'accent' : 'primary'}
        icon={Percent}
        message={describeTotalBreakEven(total)}
      />
    </ChartCard>
  );
}

/** The scenario and its effect on the whole portfolio. */
export function StressOverview(stressTest: StressTest) {
  const { baseline, result, currency } = stressTest;
  const { total } = result;
  return (
    <>
      <ResultCard
        label="Monthly cash flow under stress"
        value={formatMoney(total.cashFlowCents, currency, { showPlus: true })}
        color={getResultColor(total.cashFlowCents)}
        details={[
          { label: 'Loan to value', value: formatPercent(total.loanToValuePct) },
          { label: 'Debt cover', value: formatDebtCover(total.debtCoverRatio) },
        ]}
      />
      <ScenarioSteppers {...stressTest} />
      <RateChart {...stressTest} />
      <Card>
        <Text variant="bodyMedium" role="heading">
          Today, with no stress
        </Text>
        <StressStats figures={baseline.total} currency={currency} />
        <Text variant="caption" color="muted">
          Debt cover is rent less costs, divided by repayments. Below 1×, you pay in.
        </Text>
      </Card>
      <EstimateNote />
    </>
  );
}
