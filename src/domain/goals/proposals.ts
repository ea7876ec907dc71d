import type { BondSchedule } from '@/domain/calculators/bondSchedule';
import type { GrowthYear } from '@/domain/calculators/growth';
import { addMonths, MONTHS_PER_YEAR, type IsoDate } from '@/domain/dates/calendar';
import { calculateFigures } from '@/domain/portfolio/figures';
import type { Draft, Property } from '@/lib/api/types';
import { toMetricDecimal } from './goalForm';
import type { GoalMetric, MetricValues } from './progress';

/** A calculator's result, as a change to one of the portfolio's metrics. */
export interface GoalProposal {
  metric: GoalMetric;
  /** In the unit of MetricValues. */
  change: number;
  /** Defaults to one year. */
  monthCount?: number;
}

/** Repaying a bond turns its principal into equity. */
export function proposeBondGoal({ principalCents, payoffMonths }: BondSchedule): GoalProposal {
  return { metric: 'equity', change: principalCents, monthCount: payoffMonths };
}

/** ownedProperties are those in the projection whose present value the portfolio already counts. */
export function proposeGrowthGoal(
  finalYear: GrowthYear,
  ownedProperties: readonly Property[],
): GoalProposal {
  return {
    metric: 'portfolio_value',
    change: finalYear.valueCents - calculateFigures(ownedProperties).valueCents,
    monthCount: finalYear.year * MONTHS_PER_YEAR,
  };
}

/** A deal that adds no cash flow would give a goal that is already achieved, so it adds a property. */
export function proposeDealGoal(cashFlowCents: number): GoalProposal {
  return cashFlowCents > 0
    ? { metric: 'monthly_cashflow', change: cashFlowCents }
    : { metric: 'property_count', change: 1 };
}

/** An amount is rounded down to whole units, so that the proposed change achieves the goal. */
export function toGoalFields(
  { metric, change, monthCount = MONTHS_PER_YEAR }: GoalProposal,
  currentValues: MetricValues,
  today: IsoDate,
): Pick<Draft<'goals'>, 'metric' | 'target' | 'targetDate'> {
  const value = Math.max(0, currentValues[metric] + change);
  const targetValue = metric === 'property_count' ? value : Math.floor(value / 100) * 100;
  return {
    metric,
    target: toMetricDecimal(metric, targetValue),
    targetDate: addMonths(today, monthCount),
  };
}
