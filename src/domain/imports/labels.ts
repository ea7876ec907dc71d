import { formatCount, joinWithAnd } from '@/domain/text';
import type { Draft, ImportKind, ImportMapping, SkippedLine } from '@/lib/api/types';

export const SKIP_REASON_LABELS: Record<SkippedLine['reason'], string> = {
  balance_line: 'A balance or a total',
  balance_unchanged: 'Didn’t change the balance',
  cancelled: 'Cancelled or declined',
  empty_amount: 'No amount',
  empty_date: 'No date',
  empty_name: 'No name',
  extra_cells: 'More columns than the heading',
  invalid_amount: 'The amount can’t be read',
  invalid_date: 'The date can’t be read',
  invalid_number: 'The rate or term can’t be read',
  payout: 'A payout, which repeats its stays’ money',
  pending: 'Still pending',
  unknown_direction: 'Not marked as money in or out',
  unsupported_currency: 'In a currency that Deedbook doesn’t have',
  zero_amount: 'The amount is 0',
};

// The reasons that are no fault of the line, because it holds no money to record.
const EXPECTED_SKIP_REASONS: SkippedLine['reason'][] = [
  'balance_line',
  'balance_unchanged',
  'cancelled',
  'payout',
  'pending',
  'zero_amount',
];

export function isUnreadable({ reason }: SkippedLine): boolean {
  return !EXPECTED_SKIP_REASONS.includes(reason);
}

export const DATE_ORDER_LABELS: Record<NonNullable<ImportMapping['dateOrder']>, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
  year_first: 'Year first',
};

export const DECIMAL_MARK_LABELS: Record<NonNullable<ImportMapping['decimalMark']>, string> = {
  point: 'Decimal point',
  comma: 'Decimal comma',
};

export function formatItemCount(count: number, kind: ImportKind): string {
  return kind === 'properties'
    ? formatCount(count, 'property', 'properties')
    : formatCount(count, 'row');
}

/** "12 transactions and 1 property" */
export function describeBatch(batch: Draft<'importBatches'>): string {
  const counts: [count: number, singular: string, plural?: string][] = [
    [batch.bookingChanges.length, 'booking'],
    [batch.transactionCount, 'transaction'],
    [batch.propertyIds.length, 'property', 'properties'],
    [batch.ownerIds.length, 'owner'],
  ];
  return joinWithAnd(counts.filter(([count]) => count > 0).map((each) => formatCount(...each)));
}

export function describeUndo(batch: Draft<'importBatches'>): string {
  const { transactionCount, bookingChanges, propertyIds, ownerIds } = batch;
  return [
    transactionCount > 0 &&
      `This deletes ${formatCount(transactionCount, 'transaction')}, with any edits made since.`,
    bookingChanges.length > 0 &&
      'Its bookings go back to how they were, unless you’ve changed their amounts.',
    propertyIds.length + ownerIds.length > 0 &&
      'The properties and owners it added are deleted, unless you’ve added records to them.',
  ]
    .filter(Boolean)
    .join(' ');
}
