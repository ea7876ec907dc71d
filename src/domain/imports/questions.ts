import { formatDate } from '@/domain/dates/formatDate';
import { toCents } from '@/domain/money/cents';
import { formatAmountInput } from '@/domain/money/formatMoney';
import type { ImportMapping, ImportQuestion } from '@/lib/api/types';
import { DATE_ORDER_LABELS, DECIMAL_MARK_LABELS } from './labels';

interface QuestionText {
  toMapping: (answer: string) => Partial<ImportMapping>;
  getTitle: (value: string) => string;
  message: string;
  answerLabels: Record<string, string>;
  formatReading: (reading: string) => string;
}

const formatDecimal = (decimal: string): string => formatAmountInput(toCents(decimal));

export const QUESTION_TEXTS: Record<Exclude<ImportQuestion['cause'], 'columns'>, QuestionText> = {
  date_order: {
    toMapping: (answer) => ({ dateOrder: answer as ImportMapping['dateOrder'] }),
    getTitle: (value) => `Which date is ${value}?`,
    message: 'The dates in this file can be read in more than one way. Your answer applies to all.',
    answerLabels: DATE_ORDER_LABELS,
    formatReading: formatDate,
  },
  decimal_mark: {
    toMapping: (answer) => ({ decimalMark: answer as ImportMapping['decimalMark'] }),
    getTitle: (value) => `How much is ${value}?`,
    message: 'The amounts in this file can be read in two ways. Your answer applies to all.',
    answerLabels: DECIMAL_MARK_LABELS,
    formatReading: formatDecimal,
  },
  signs: {
    toMapping: (answer) => ({ isInverted: answer === 'true' }),
    getTitle: (value) => `Was “${value}” money in or out?`,
    message: 'The file doesn’t say which column is which. Your answer applies to every row.',
    answerLabels: { false: 'Money out', true: 'Money in' },
    formatReading: (reading) => (Number(reading) < 0 ? '−' : '+') + formatDecimal(reading),
  },
  gross_mismatch: {
    toMapping: (answer) => ({ grossSource: answer as ImportMapping['grossSource'] }),
    getTitle: (value) => `What did the stay that paid out ${formatDecimal(value)} earn?`,
    message: 'The file gives two figures before fees. Your profit is the same with either.',
    answerLabels: {
      gross_earnings_column: 'The “Gross earnings” column',
      amount_plus_fee: 'The payout plus the fees',
    },
    formatReading: formatDecimal,
  },
};
