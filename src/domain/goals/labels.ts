import { formatMoney } from '@/domain/money/formatMoney';
import { formatCount } from '@/domain/text';
import type { Currency, Draft } from '@/lib/api/types';
import { toMetricValue, type GoalMetric } from './progress';

export type AmountFormatter = (cents: number, currency: Currency) => string;

export const GOAL_METRIC_LABELS: Record<GoalMetric, string> = {
  equity: 'Equity',
  portfolio_value: 'Portfolio value',
  monthly_cashflow: 'Monthly cash flow',
  property_count: 'Number of properties',
};

export function formatMetricValue(
  { metric, currency }: Pick<Draft<'goals'>, 'metric' | 'currency'>,
  value: number,
  formatAmount: AmountFormatter = formatMoney,
): string {
  return metric === 'property_count'
    ? formatCount(value, 'property', 'properties')
    : formatAmount(value, currency);
}

/** "R 6,000,000 equity" or "5 properties" */
export function formatGoalTitle(goal: Draft<'goals'>, formatAmount?: AmountFormatter): string {
  const targetText = formatMetricValue(goal, toMetricValue(goal.metric, goal.target), formatAmount);
  if (goal.metric === 'property_count') return targetText;
  return `${targetText} ${GOAL_METRIC_LABELS[goal.metric].toLowerCase()}`;
}
