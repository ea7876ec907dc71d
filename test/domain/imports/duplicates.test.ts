import { listBulkSelectableItems } from '@/domain/imports/items';
import { changeItems } from '@/domain/imports/review';
import { reviewStatement } from '@/domain/imports/statementReview';
import type { StatementRow } from '@/lib/api/types';
import { buildBooking, buildProperty, buildTransaction } from '@test/support/builders';
import {
  buildImportContext,
  buildRow,
  listWrittenRecords,
  planReview,
} from '@test/support/importBuilders';

const property = buildProperty();
const cleaning = buildRow('2026-11-16', '-45.00', 'Brightside Cleaning TURNOVER');
const postedRent = buildTransaction(property, {
  source: 'auto_monthly',
  kind: 'income',
  category: 'rent',
  date: '2026-11-01',
  amount: '8500.00',
});
const stay = buildBooking(property, '2026-11-06', '2026-11-09', {
  amount: '4000.00',
  platformFee: '620.00',
});

type ContextFields = Parameters<typeof buildImportContext>[0];

const createContext = (fields?: ContextFields) =>
  buildImportContext({ properties: [property], ...fields });

function importRows(rows: StatementRow[]) {
  const { writes } = planReview(reviewStatement(rows, createContext()), createContext());
  return listWrittenRecords(writes, 'transactions');
}

function listOutcomes(rows: StatementRow[], fields?: ContextFields) {
  const { items } = reviewStatement(rows, createContext(fields));
  return items.map(({ status, remark }) => (status === 'selected' ? status : remark));
}

it('gives two identical payments on one day two ids', () => {
  const [first, second] = importRows([cleaning, cleaning]);
  expect(first.id).not.toBe(second.id);
});

it('selects a third identical payment after two were imported', () => {
  const transactions = importRows([cleaning, cleaning]);
  expect(listOutcomes([cleaning, cleaning, cleaning], { transactions })).toEqual([
    'Already imported',
    'Already imported',
    'selected',
  ]);
});

it('recognises an imported row that was edited since', () => {
  const transactions = [{ ...importRows([cleaning])[0], amount: '20.00', note: 'Half' }];
  expect(listOutcomes([cleaning], { transactions })).toEqual(['Already imported']);
});

it.each([
  ['BRIGHTSIDE CLEANING', 'Already imported'],
  ['Other Cleaning TURNOVER', 'selected'],
])('treats "%s" with an imported row’s date and amount as: %s', (description, expected) => {
  const transactions = importRows([cleaning]);
  expect(listOutcomes([{ ...cleaning, description }], { transactions })).toEqual([expected]);
});

it('does not overwrite the earlier import when its row is selected again', () => {
  const [imported] = importRows([cleaning]);
  const context = createContext({ transactions: [imported] });
  const review = reviewStatement([cleaning], context);
  const items = changeItems(review.items, [0], { isSelected: true }, context);

  const { writes } = planReview({ ...review, items }, context);

  expect(listWrittenRecords(writes, 'transactions')[0].id).not.toBe(imported.id);
});

it('matches an auto-posted rent to one row only', () => {
  const rows = [buildRow('2026-11-20', '8500.00', 'B'), buildRow('2026-10-30', '8500.00', 'A')];
  expect(listOutcomes(rows, { transactions: [postedRent] })).toEqual([
    'selected',
    'Matches November’s automatic rent',
  ]);
});

it('matches every month of a rent that is always paid late in the month', () => {
  const transactions = [postedRent, { ...postedRent, id: 'december', date: '2026-12-01' }];
  const rows = [buildRow('2026-11-26', '8500.00', 'A'), buildRow('2026-12-26', '8500.00', 'A')];
  expect(listOutcomes(rows, { transactions })).toEqual([
    'Matches November’s automatic rent',
    'Matches December’s automatic rent',
  ]);
});

it('matches an early rent to the month that auto-post has yet to write', () => {
  const properties = [{ ...property, autoPostMonthly: true, monthlyRent: '8500.00' }];
  const rows = [buildRow('2026-11-27', '8500.00', 'RENT')];
  expect(listOutcomes(rows, { properties, today: '2026-11-30' })).toEqual([
    'Matches December’s automatic rent',
  ]);
});

it.each([
  ['money out', buildRow('2026-11-01', '-8500.00', 'RENT')],
  ['another currency', buildRow('2026-11-01', '8500.00', 'RENT', { currency: 'GBP' })],
  ['another property', buildRow('2026-11-01', '8500.00', 'RENT', { propertyName: 'Elm' })],
])('does not match a rent to %s', (_name, row) => {
  expect(listOutcomes([row], { transactions: [postedRent] })).toEqual(['selected']);
});

it.each([
  ['bill', '2026-11-08', 'Matches a bill marked paid on 8 Nov'],
  ['bill', '2026-10-16', 'selected'],
  ['manual', '2026-11-14', 'Matches your entry of 14 Nov'],
  ['manual', '2026-11-09', 'selected'],
] as const)('beside a %s transaction of %s gives: %s', (source, date, expected) => {
  const transactions = [buildTransaction(property, { source, date, amount: '45.00' })];
  expect(listOutcomes([cleaning], { transactions })).toEqual([expected]);
});

it.each([
  ['2026-11-13', '3380.00', 'TRANSFER', 'Matches the Airbnb payout for 6 to 9 Nov 2026'],
  ['2026-11-13', '5070.00', 'AIRBNB PAYMENTS', 'Your Airbnb bookings already count this payout'],
  ['2026-12-28', '5070.00', 'AIRBNB PAYMENTS', 'selected'],
])('beside a confirmed stay, %s %s %s gives: %s', (date, amount, description, expected) => {
  expect(listOutcomes([buildRow(date, amount, description)], { bookings: [stay] })).toEqual([
    expected,
  ]);
});

it('leaves duplicates out of selecting all', () => {
  const context = createContext({ transactions: importRows([cleaning]) });
  expect(listBulkSelectableItems(reviewStatement([cleaning], context).items, 'all')).toEqual([]);
});
