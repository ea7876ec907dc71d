import { getTaxYearRange } from '@/domain/dates/taxYear';
import { listBreakdownSections } from '@/domain/tax/breakdown';
import { calculateRestrictedTax } from '@/domain/tax/financeCosts';
import { calculateTax, summarizeOwner } from '@/domain/tax/ownerSummary';
import type { Transaction } from '@/lib/api/types';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { indexById, indexByMonth } from '@test/support/reportContext';

const owner = buildOwner({ kind: 'person', taxRatePct: '40' });
const property = buildProperty({ ownerId: owner.id });
const RENT = { kind: 'income', category: 'rent', amount: '20000' } as const;

function summarizeRows(
  rows: Partial<Transaction>[],
  range = getTaxYearRange(2026, { month: 3, day: 1 }),
) {
  const transactions = rows.map((fields) => buildTransaction(property, fields));
  return summarizeOwner(indexByMonth(transactions), { owner, range, currency: 'ZAR' });
}

it("taxes the net at the owner's rate", () => {
  expect(summarizeRows([RENT, { amount: '3000' }, { amount: '2000' }])).toMatchObject({
    incomeCents: 20_000_00,
    expenseCents: 5_000_00,
    netCents: 15_000_00,
    estimatedTaxCents: 6_000_00,
  });
});

it('estimates no tax on a loss', () => {
  expect(summarizeRows([{ amount: '3000' }]).estimatedTaxCents).toBe(0);
});

it('rounds half a cent of tax up', () => {
  expect(calculateTax(500, 32.3)).toBe(162);
});

it('lists capital and excluded rows apart from the net', () => {
  const summary = summarizeRows([
    RENT,
    { category: 'improvements' },
    { kind: 'income', category: 'tenant_deposit' },
  ]);
  expect(summary).toMatchObject({
    netCents: 20_000_00,
    capital: [{ category: 'improvements' }],
    excluded: [{ category: 'tenant_deposit' }],
  });
});

it.each([{ ownerId: 'another-owner' }, { currency: 'GBP' as const }])(
  'omits a row with %j',
  (fields) => {
    expect(summarizeRows([{ ...RENT, ...fields }]).incomeCents).toBe(0);
  },
);

it.each([
  ['2026-04-05', 0],
  ['2026-04-06', 20_000_00],
  ['2027-04-05', 20_000_00],
  ['2027-04-06', 0],
])('gives rent on %s the income %i in the UK year 2026/27', (date, expectedCents) => {
  expect(
    summarizeRows([{ ...RENT, date }], getTaxYearRange(2026, { month: 4, day: 6 })).incomeCents,
  ).toBe(expectedCents);
});

it('counts 29 February in the year that ends in February', () => {
  const range = getTaxYearRange(2027, { month: 3, day: 1 });
  expect(summarizeRows([{ ...RENT, date: '2028-02-29' }], range).incomeCents).toBe(20_000_00);
});

it('breaks the net down by property, including rows without one', () => {
  const [{ properties }] = listBreakdownSections(
    summarizeRows([RENT, { propertyId: null, amount: '500' }]),
    indexById(property),
  );
  expect(properties).toMatchObject([
    { name: 'No property', netCents: -500_00 },
    { name: 'Oak House', netCents: 20_000_00 },
  ]);
});

describe('calculateRestrictedTax', () => {
  const summarizeInterest = (amount: string) =>
    summarizeRows([RENT, { category: 'bond_interest', amount }]);

  it('replaces the deduction of interest with a 20% credit', () => {
    expect(calculateRestrictedTax(summarizeInterest('8000'), indexById(property), 'GB')).toBe(
      6_400_00,
    );
  });

  it('limits the credit to the profit before interest', () => {
    expect(calculateRestrictedTax(summarizeInterest('30000'), indexById(property), 'GB')).toBe(
      4_000_00,
    );
  });

  it('does not apply to a company', () => {
    const summary = { ...summarizeInterest('8000'), owner: buildOwner({ kind: 'company' }) };
    expect(calculateRestrictedTax(summary, indexById(property), 'GB')).toBeNull();
  });

  it('does not apply to commercial property', () => {
    expect(
      calculateRestrictedTax(
        summarizeInterest('8000'),
        indexById({ ...property, type: 'commercial' }),
        'GB',
      ),
    ).toBeNull();
  });

  it('does not apply outside the UK', () => {
    expect(calculateRestrictedTax(summarizeInterest('8000'), indexById(property), 'ZA')).toBeNull();
  });
});
