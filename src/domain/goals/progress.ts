import { compareStrings } from '@/domain/arrays';
import { addMonths, countDays, countWholeMonths, type IsoDate } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import { calculatePct } from '@/domain/money/ratio';
import { calculateFigures, listHeldProperties } from '@/domain/portfolio/figures';
import type { Currency, Goal, Property } from '@/lib/api/types';

export type GoalMetric = Goal['metric'];
export type GoalStatus = 'achieved' | 'onTrack' | 'behind' | 'overdue';

/** property_count is a count; the other metrics are in cents. */
export type MetricValues = Record<GoalMetric, number>;

export interface GoalProgress {
  goal: Goal;
  currentValue: number;
  /** From 0 to 100, rounded down, so only an achieved goal shows 100. */
  progressPct: number;
  status: GoalStatus;
}

export function calculateMetricValues(
  properties: readonly Property[],
  currency: Currency,
): MetricValues {
  const heldProperties = listHeldProperties(properties, currency);
  const figures = calculateFigures(heldProperties);
  return {
    equity: figures.equityCents,
    portfolio_value: figures.valueCents,
    monthly_cashflow: figures.cashFlowCents,
    property_count: heldProperties.length,
  };
}

/** Converts an API decimal string to the unit of MetricValues. */
export function toMetricValue(metric: GoalMetric, decimal: string): number {
  return metric === 'property_count' ? Number(decimal) : toCents(decimal);
}

/** Interpolates from the start to the target in whole months, so a new goal is not behind on day two. */
function calculateExpectedValue(goal: Goal, today: IsoDate): number {
  const { metric, startDate, targetDate } = goal;
  const startValue = toMetricValue(metric, goal.startValue);
  const lastCheckpoint = addMonths(startDate, Math.max(0, countWholeMonths(startDate, today)));
  const elapsedShare =
    countDays(startDate, lastCheckpoint) / Math.max(1, countDays(startDate, targetDate));
  return Math.floor(startValue + (toMetricValue(metric, goal.target) - startValue) * elapsedShare);
}

export function calculateGoalProgress(
  goal: Goal,
  properties: readonly Property[],
  today: IsoDate,
): GoalProgress {
  const currentValue = calculateMetricValues(properties, goal.currency)[goal.metric];
  const targetValue = toMetricValue(goal.metric, goal.target);
  if (currentValue >= targetValue)
    return { goal, currentValue, progressPct: 100, status: 'achieved' };

  // A goal that starts below zero, such as breaking even, measures progress from its start.
  const origin = Math.min(0, toMetricValue(goal.metric, goal.startValue));
  const exactPct = calculatePct(currentValue - origin, targetValue - origin) ?? 0;
  const paceStatus = currentValue >= calculateExpectedValue(goal, today) ? 'onTrack' : 'behind';
  return {
    goal,
    currentValue,
    progressPct: Math.max(0, Math.floor(exactPct)),
    status: today > goal.targetDate ? 'overdue' : paceStatus,
  };
}

const STATUS_RANKS: Record<GoalStatus, number> = { onTrack: 0, behind: 0, overdue: 1, achieved: 2 };

/** Returns open goals, then overdue ones, then achieved ones, each by target date. */
export function listGoalProgress(
  goals: readonly Goal[],
  properties: readonly Property[],
  today: IsoDate,
): GoalProgress[] {
  return goals
    .map((goal) => calculateGoalProgress(goal, properties, today))
    .sort(
      (left, right) =>
        STATUS_RANKS[left.status] - STATUS_RANKS[right.status] ||
        compareStrings(left.goal.targetDate, right.goal.targetDate) ||
        compareStrings(left.goal.id, right.goal.id),
    );
}
