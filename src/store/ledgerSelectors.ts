import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { getTaxTreatment, isBuiltInCategory } from '@/domain/ledger/categories';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import { getOwnerIdOn, type Ownership } from '@/domain/portfolio/ownership';
import type { Currency, Property, Transaction, TransactionKind } from '@/lib/api/types';
import { selectProfile, selectRecords, selectRecordsById } from './recordSelectors';
import type { RootState } from './store';

type Ownerships = ReadonlyMap<string, Ownership>;

function serializeOwnerships(ownerships: Ownerships): string {
  return [...ownerships]
    .map(([id, { ownerId, ownerTransfers }]) => id + ownerId + JSON.stringify(ownerTransfers))
    .sort()
    .join();
}

/** Keeps its result while only other fields of the properties change. */
const getOwnerships = lruMemoize((propertiesById: Ownerships) => propertiesById, {
  resultEqualityCheck: (left, right) => serializeOwnerships(left) === serializeOwnerships(right),
});

/** Anticipates the server for a queued property write: its delete, or its change of owner. */
const resolveMonth = weakMapMemoize(
  (transactions: readonly Transaction[], ownerships: Ownerships): readonly Transaction[] => {
    const getOwnerId = ({ propertyId, ownerId, date }: Transaction): string | undefined => {
      if (propertyId === null) return ownerId;
      const ownership = ownerships.get(propertyId);
      return ownership && getOwnerIdOn(ownership, date);
    };
    if (transactions.every((transaction) => getOwnerId(transaction) === transaction.ownerId))
      return transactions;
    return transactions.flatMap((transaction) => {
      const ownerId = getOwnerId(transaction);
      if (ownerId === undefined) return [];
      return ownerId === transaction.ownerId ? transaction : { ...transaction, ownerId };
    });
  },
);

const resolveMonths = lruMemoize(
  (transactionsByMonth: TransactionsByMonth, ownerships: Ownerships): TransactionsByMonth => {
    const months = [...transactionsByMonth].map(
      ([month, transactions]) => [month, resolveMonth(transactions, ownerships)] as const,
    );
    return new Map(months.filter(([, transactions]) => transactions.length > 0));
  },
);

/** The way to read many transactions. A month keeps its array until one of its rows changes. */
export function selectTransactionsByMonth(state: RootState): TransactionsByMonth {
  return resolveMonths(
    state.records.monthIndex.transactionsByMonth,
    getOwnerships(selectRecordsById(state, 'properties')),
  );
}

const listNonOperating = weakMapMemoize((transactions: readonly Transaction[]): Transaction[] =>
  transactions.filter(({ category }) => getTaxTreatment(category) !== 'operating'),
);

const filterNonOperating = lruMemoize(
  (transactionsByMonth: TransactionsByMonth): TransactionsByMonth =>
    new Map(
      [...transactionsByMonth].map(([month, transactions]) => [
        month,
        listNonOperating(transactions),
      ]),
    ),
);

/** Returns the capital and excluded rows, which the tax estimate leaves out. */
export function selectNonOperatingByMonth(state: RootState): TransactionsByMonth {
  return filterNonOperating(selectTransactionsByMonth(state));
}

const listMonthCurrencies = weakMapMemoize((transactions: readonly Transaction[]): Currency[] => [
  ...new Set(transactions.map(({ currency }) => currency)),
]);

const listCurrencies = lruMemoize(
  (properties: readonly Property[], transactionsByMonth: TransactionsByMonth): Currency[] => {
    const transactionCurrencies = [...transactionsByMonth.values()].flatMap((transactions) =>
      listMonthCurrencies(transactions),
    );
    return [
      ...new Set([...properties.map(({ currency }) => currency), ...transactionCurrencies]),
    ].sort();
  },
  { resultEqualityCheck: (left, right) => left.join() === right.join() },
);

/** Returns the currencies that the account's properties and transactions use. */
export function selectCurrencies(state: RootState): Currency[] {
  return listCurrencies(selectRecords(state, 'properties'), selectTransactionsByMonth(state));
}

/** Returns the currency that totals are shown in: the switch's, else the profile's, else one in use. */
export function selectActiveCurrency(state: RootState): Currency | undefined {
  const currencies = selectCurrencies(state);
  const profileCurrency = selectProfile(state)?.currency;
  const preferred = [state.view.currency, profileCurrency].find(
    (currency) => currency && currencies.includes(currency),
  );
  return preferred ?? currencies.at(0) ?? profileCurrency;
}

const listMonthCustomCategories = weakMapMemoize(
  (transactions: readonly Transaction[], kind: TransactionKind): string[] =>
    transactions
      .filter(
        (transaction) => transaction.kind === kind && !isBuiltInCategory(transaction.category),
      )
      .map(({ category }) => category),
);

const listCustomCategories = lruMemoize(
  (transactionsByMonth: TransactionsByMonth, kind: TransactionKind): string[] => {
    const categories = [...transactionsByMonth.values()].flatMap((transactions) =>
      listMonthCustomCategories(transactions, kind),
    );
    return [...new Set(categories)].sort();
  },
);

export function selectCustomCategories(state: RootState, kind: TransactionKind): string[] {
  return listCustomCategories(selectTransactionsByMonth(state), kind);
}
