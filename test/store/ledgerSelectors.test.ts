import axios from 'axios';
import fc from 'fast-check';
import { selectActiveCurrency, selectTransactionsByMonth } from '@/store/ledgerSelectors';
import { entriesQueued, recordsReceived } from '@/store/recordsSlice';
import { createStore } from '@/store/store';
import { profileReceived } from '@/store/syncSlice';
import type { Transaction } from '@/lib/api/types';
import { buildProfile, buildProperty, buildTransaction } from '@test/support/builders';

const property = buildProperty();
const updatedAt = '2027-01-08T00:00:00.000Z';

function createLedgerStore(transactions: Transaction[]) {
  const store = createStore({
    client: axios,
    articleCache: { readArticles: jest.fn(), replaceArticles: jest.fn() },
  });
  store.dispatch(recordsReceived({ properties: [property], transactions }));
  return store;
}

it('lists exactly the live transactions, newest first, after any sequence of changes', () => {
  const change = fc.record({
    id: fc.constantFrom('aa1', 'aa2', 'ab1', 'ff1'),
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-15', '2027-02-01'),
    deletedAt: fc.constantFrom(null, null, updatedAt),
  });
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const store = createLedgerStore([]);
      changes.forEach((fields, revision) =>
        store.dispatch(
          recordsReceived({ transactions: [buildTransaction(property, { ...fields, revision })] }),
        ),
      );

      const latestChanges = [...new Map(changes.map((fields) => [fields.id, fields])).values()];
      const expected = latestChanges
        .filter(({ deletedAt }) => !deletedAt)
        .map(({ date }) => date)
        .sort()
        .reverse();
      expect(
        [...selectTransactionsByMonth(store.getState()).values()].flat().map(({ date }) => date),
      ).toEqual(expected);
    }),
  );
});

it('keeps the array of a month that a save does not touch', () => {
  const store = createLedgerStore([buildTransaction(property, { date: '2026-12-01' })]);
  const december = selectTransactionsByMonth(store.getState()).get('2026-12');
  store.dispatch(
    entriesQueued([
      {
        operation: 'save',
        collection: 'transactions',
        record: buildTransaction(property),
        updatedAt,
      },
    ]),
  );
  expect(selectTransactionsByMonth(store.getState()).get('2026-12')).toBe(december);
});

it('hides the transactions of a property whose delete is queued', () => {
  const store = createLedgerStore([buildTransaction(property)]);
  store.dispatch(
    entriesQueued([{ operation: 'delete', collection: 'properties', record: property, updatedAt }]),
  );
  expect(selectTransactionsByMonth(store.getState()).size).toBe(0);
});

it('shows totals in a currency in use when the profile currency has no records', () => {
  const store = createLedgerStore([]);
  store.dispatch(profileReceived(buildProfile({ currency: 'GBP' })));
  expect(selectActiveCurrency(store.getState())).toBe('ZAR');
});
