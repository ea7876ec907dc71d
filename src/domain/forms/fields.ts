// The input rules that forms share. Each schema parses a field's text; the limits match the server's.
import * as z from 'zod';
import { getMaxRecordDate, isValidDate, MIN_DATE, type IsoDate } from '@/domain/dates/calendar';
import { MONTH_NAMES } from '@/domain/dates/formatDate';
import { MAX_AMOUNT_CENTS, toCents, toDecimal } from '@/domain/money/cents';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { describeInvalidAmount, parseAmount, parseNumber } from '@/domain/money/parseAmount';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

export type FieldSchema<Value> = z.ZodType<Value, string>;

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function toRecordOptions(
  records: readonly { id: string; name: string }[],
): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

export const MONTH_OPTIONS: Option<string>[] = MONTH_NAMES.map((label, index) => ({
  value: String(index + 1),
  label,
}));

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function defineTextField(maxLength = MAX_NAME_LENGTH): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function defineRequiredTextField(
  requiredMessage: string,
  maxLength = MAX_NAME_LENGTH,
): z.ZodString {
  return defineTextField(maxLength).min(1, requiredMessage);
}

/** Names that differ only in case count as the same. */
export function defineUniqueNameField(noun: string, takenNames: readonly string[]): z.ZodString {
  return defineRequiredTextField(`Enter a name for the ${noun}.`).refine(
    (name) => takenNames.every((takenName) => takenName.toLowerCase() !== name.toLowerCase()),
    `There’s already a ${noun} with this name.`,
  );
}

/** Gives the chosen record's id, or null for the option ''. */
export function defineOptionalIdField(): FieldSchema<string | null> {
  return z.string().transform((id) => id || null);
}

/** Gives cents, or null for an empty field. */
export function defineAmountField(): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const cents = parseAmount(text);
    if (cents === null) return rejectInput(context, describeInvalidAmount(text));
    return cents > MAX_AMOUNT_CENTS ? rejectInput(context, 'That amount is too large.') : cents;
  });
}

/** Gives the API's decimal string, or null for an empty field. */
export function defineDecimalAmountField(): FieldSchema<string | null> {
  return defineAmountField().transform((cents) => (cents === null ? null : toDecimal(cents)));
}

export function definePositiveAmountField(): FieldSchema<number> {
  return requireValue(defineAmountField(), 'Enter an amount.').refine(
    (cents) => cents > 0,
    'Enter an amount above 0.',
  );
}

/** Gives a number from min to max, or null for an empty field. */
export function defineNumberField(
  min: number,
  max: number,
  decimalCount = 3,
): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseNumber(text);
    if (value === null || value < min || value > max)
      return rejectInput(context, `Enter a number from ${min} to ${max}.`);
    if (Number(value.toFixed(decimalCount)) === value) return value;
    return rejectInput(
      context,
      decimalCount === 0 ? 'Enter a whole number.' : `Use at most ${decimalCount} decimals.`,
    );
  });
}

/** Gives a date up to maxDate, or null for an empty field. */
export function defineDateField(
  maxDate: IsoDate,
  maxDateMessage: string,
): FieldSchema<IsoDate | null> {
  return z.string().transform((text, context) => {
    if (text === '') return null;
    if (!isValidDate(text) || text < MIN_DATE)
      return rejectInput(context, 'Choose a date from 1900 on.');
    return text > maxDate ? rejectInput(context, maxDateMessage) : text;
  });
}

export function defineRecordDateField(today: IsoDate): FieldSchema<IsoDate | null> {
  return defineDateField(getMaxRecordDate(today), 'Choose a date no more than a year ahead.');
}

export function definePastDateField(today: IsoDate): FieldSchema<IsoDate> {
  return requireValue(defineDateField(today, 'Choose today or an earlier date.'), 'Choose a date.');
}

/** Turns an empty field into an error. */
export function requireValue<Value>(
  schema: FieldSchema<Value | null>,
  requiredMessage: string,
): FieldSchema<Value> {
  return schema.refine((value) => value !== null, {
    message: requiredMessage,
    abort: true,
  }) as FieldSchema<Value>;
}

/** Returns the text that an amount field starts with. Zero starts as an empty field. */
export function toAmountInput(decimal: string | null | undefined): string {
  const cents = toCents(decimal ?? '0');
  return cents === 0 ? '' : formatAmountInput(cents);
}

/** Regroups the digits of a valid amount, which shows how it was read. Other text is unchanged. */
export function normalizeAmountInput(text: string): string {
  const cents = parseAmount(text);
  return cents === null || cents > MAX_AMOUNT_CENTS ? text : formatAmountInput(cents);
}
