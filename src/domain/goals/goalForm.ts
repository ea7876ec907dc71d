import * as z from 'zod';
import { CURRENCY_CODES } from '@/constants/currencies';
import { addMonths, MONTHS_PER_YEAR, type IsoDate } from '@/domain/dates/calendar';
import { defineAmountField, defineDateField, requireValue } from '@/domain/forms/fields';
import { MAX_AMOUNT_CENTS, toCents, toDecimal } from '@/domain/money/cents';
import { formatAmountInput } from '@/domain/money/formatMoney';
import type { Currency, Draft } from '@/lib/api/types';
import type { GoalMetric, MetricValues } from './progress';

type GoalDraft = Draft<'goals'>;

const MAX_GOAL_YEARS = 50;
const MAX_PROPERTY_COUNT = 999;

const amountTargetField = requireValue(defineAmountField(), 'Enter a target.');
// The typed target is kept when the metric changes, so a count is also read with digit grouping.
const countTargetField = amountTargetField
  .transform((cents) => cents / 100)
  .refine(
    (count) => Number.isInteger(count) && count >= 1 && count <= MAX_PROPERTY_COUNT,
    `Enter a whole number from 1 to ${MAX_PROPERTY_COUNT}.`,
  );

/** Reverses toMetricValue. A portfolio total is clamped to the range that the API stores. */
export function toMetricDecimal(metric: GoalMetric, value: number): string {
  if (metric === 'property_count') return value.toFixed(2);
  return toDecimal(Math.max(-MAX_AMOUNT_CENTS, Math.min(MAX_AMOUNT_CENTS, value)));
}

export function getMaxGoalDate(today: IsoDate): IsoDate {
  return addMonths(today, MAX_GOAL_YEARS * MONTHS_PER_YEAR);
}

/** storedDate stays valid after it has passed, so an overdue goal can be edited. */
export function createGoalFormSchema(today: IsoDate, storedDate?: IsoDate) {
  return z
    .object({
      metric: z.enum(['equity', 'portfolio_value', 'monthly_cashflow', 'property_count']),
      currency: z.enum(CURRENCY_CODES),
      target: z.string(),
      targetDate: requireValue(
        defineDateField(getMaxGoalDate(today), `Choose a date within ${MAX_GOAL_YEARS} years.`),
        'Choose a date.',
      ).refine((date) => date >= today || date === storedDate, 'Choose today or a later date.'),
    })
    .transform((fields, context) => {
      const targetField = fields.metric === 'property_count' ? countTargetField : amountTargetField;
      const { data, error } = targetField.safeParse(fields.target);
      if (!error) return { ...fields, target: toMetricDecimal(fields.metric, data) };
      context.addIssue({ code: 'custom', path: ['target'], message: error.issues[0].message });
      return z.NEVER;
    });
}

export type GoalFormValues = z.input<ReturnType<typeof createGoalFormSchema>>;
type GoalFormOutput = z.output<ReturnType<typeof createGoalFormSchema>>;

export function toGoalFormValues(
  draft: Partial<GoalDraft>,
  defaultCurrency: Currency,
  today: IsoDate,
): GoalFormValues {
  return {
    metric: draft.metric ?? 'equity',
    currency: draft.currency ?? defaultCurrency,
    target: draft.target === undefined ? '' : formatAmountInput(toCents(draft.target)),
    targetDate: draft.targetDate ?? addMonths(today, MONTHS_PER_YEAR),
  };
}

/** A goal keeps its start until its metric or currency changes; then it starts again today. */
export function getGoalStart(
  { metric, currency, startDate, startValue }: Partial<GoalDraft>,
  fields: GoalFormOutput,
  currentValues: MetricValues,
  today: IsoDate,
): Pick<GoalDraft, 'startDate' | 'startValue'> {
  if (startDate && startValue && metric === fields.metric && currency === fields.currency)
    return { startDate, startValue };
  return {
    startDate: today,
    startValue: toMetricDecimal(fields.metric, currentValues[fields.metric]),
  };
}
