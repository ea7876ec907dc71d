import { COUNTRIES } from '@/constants/countries';
import { getCategoryLabel, getTaxTreatment, parseCategory } from '@/domain/ledger/categories';
import { filterLedger, type LedgerFilter } from '@/domain/ledger/ledger';
import { createTransactionSearch } from '@/domain/ledger/search';
import { buildProperty, buildTransaction } from '@test/support/builders';

const { vocabulary } = COUNTRIES.GB;
const property = buildProperty();
const transactions = [
  buildTransaction(property, { date: '2026-04-20', amount: '999', currency: 'EUR' }),
  buildTransaction(property, {
    date: '2026-04-07',
    amount: '0.20',
    propertyId: null,
    ownerId: 'other-owner',
  }),
  buildTransaction(property, { date: '2026-04-06', amount: '0.10', note: 'Café door' }),
  buildTransaction(property, {
    date: '2026-04-05',
    amount: '100',
    kind: 'income',
    category: 'rent',
  }),
];

it.each<[string, Partial<LedgerFilter>, number]>([
  ['one currency', {}, 9970],
  [
    'a range that starts within a month',
    { range: { start: '2026-04-06', end: '2027-04-05' } },
    -30,
  ],
  ['an owner', { ownerId: 'other-owner' }, -20],
  ['a property', { propertyId: property.id }, 9990],
  ['no property', { propertyId: null }, -20],
  ['a kind', { kind: 'income' }, 10_000],
])('totals the transactions of %s', (_name, filter, expectedNetCents) => {
  expect(
    filterLedger(new Map([['2026-04', transactions]]), { currency: 'ZAR', ...filter }).netCents,
  ).toBe(expectedNetCents);
});

it.each([
  ['CAFE', 2],
  ['oak rent', 3],
  ['0,20', 1],
])('finds a transaction by %j', (query, expectedIndex) => {
  const matchesSearch = createTransactionSearch(
    query,
    new Map([[property.id, property]]),
    vocabulary,
  );
  expect(transactions.filter(matchesSearch)).toEqual([transactions[expectedIndex]]);
});

it("labels a category in the country's words", () => {
  expect(getCategoryLabel('bond_interest', vocabulary)).toBe('Mortgage interest');
});

it.each([
  ['IMPROVEMENTS ', 'capital'],
  ['Pool service', 'operating'],
])('treats the typed category %j as %s', (text, expected) => {
  expect(getTaxTreatment(parseCategory(text, vocabulary))).toBe(expected);
});
