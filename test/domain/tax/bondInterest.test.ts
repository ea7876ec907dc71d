import { getTaxYearRange } from '@/domain/dates/taxYear';
import { listMissingInterest } from '@/domain/tax/bondInterest';
import type { Property, Transaction } from '@/lib/api/types';
import { buildOwner, buildProperty, buildTransaction, TODAY } from '@test/support/builders';
import { indexByMonth } from '@test/support/reportContext';

const owner = buildOwner();
const property = buildProperty({
  ownerId: owner.id,
  bondBalance: '1000000',
  bondBalanceDate: '2026-10-01',
  bondRatePct: '12',
  bondPaymentOverride: '20000',
});

function listMonths(
  fields: Partial<Property> = {},
  transactions: Transaction[] = [],
  range = getTaxYearRange(2026, { month: 3, day: 1 }),
) {
  const missing = listMissingInterest(
    indexByMonth(transactions),
    [{ ...property, ...fields }],
    { owner, range, currency: 'ZAR' },
    TODAY,
  );
  return missing.flatMap(({ months }) => months);
}

it('stops at the last finished month', () => {
  expect(listMonths().at(-1)?.date).toBe('2026-12-31');
});

it.each([
  ['2026-09', 10_099_01],
  ['2026-10', 10_000_00],
  ['2026-11', 9_900_00],
])('amortises the balance to %s', (month, amountCents) => {
  expect(listMonths()).toContainEqual(expect.objectContaining({ month, amountCents }));
});

it('keeps the interest of an interest-only bond level', () => {
  const months = listMonths({ bondRepaymentType: 'interest_only', bondPaymentOverride: null });
  expect(new Set(months.map(({ amountCents }) => amountCents))).toEqual(new Set([10_000_00]));
});

it('skips a month that has interest', () => {
  const recorded = buildTransaction(property, { category: 'bond_interest', date: '2026-10-03' });
  expect(listMonths({}, [recorded]).map(({ month }) => month)).not.toContain('2026-10');
});

it('covers only the days on which the property was held', () => {
  expect(listMonths({ purchaseDate: '2026-11-06', saleDate: '2026-11-20' })).toEqual([
    { month: '2026-11', date: '2026-11-20', amountCents: 4_950_00 },
  ]);
});

it("skips a previous owner's months", () => {
  const months = listMonths({
    ownerTransfers: [{ date: '2026-12-01', previousOwnerId: 'previous-owner' }],
  });
  expect(months.map(({ month }) => month)).toEqual(['2026-12']);
});

it('gives a UK tax year twelve months', () => {
  expect(listMonths({}, [], getTaxYearRange(2025, { month: 4, day: 6 }))).toHaveLength(12);
});

it.each([{ bondBalance: '0' }, { bondRatePct: '0' }])('offers nothing for %j', (fields) => {
  expect(listMonths(fields)).toEqual([]);
});
