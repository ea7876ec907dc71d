import { compareStrings } from '@/domain/arrays';
import type { DateRange } from '@/domain/dates/calendar';
import { filterLedger, listOldestFirst, type TransactionsByMonth } from '@/domain/ledger/ledger';
import {
  hasEntries,
  summarizeOwner,
  type OwnerSummary,
  type TaxScope,
} from '@/domain/tax/ownerSummary';
import type { Currency, Owner, Transaction } from '@/lib/api/types';

/** One owner's tax year in every currency of the account. currencies is not empty. */
export interface PackScope {
  owner: Owner;
  range: DateRange;
  currencies: readonly Currency[];
}

export interface AccountantPack extends PackScope {
  /** One for each currency with entries. A year without entries has one empty summary. */
  summaries: OwnerSummary[];
  /** Oldest first. */
  transactions: Transaction[];
  receiptCount: number;
}

export function listTaxScopes({ owner, range, currencies }: PackScope): TaxScope[] {
  return currencies.map((currency) => ({ owner, range, currency }));
}

export function buildPack(
  transactionsByMonth: TransactionsByMonth,
  scope: PackScope,
): AccountantPack {
  const summaries = listTaxScopes(scope).map((taxScope) =>
    summarizeOwner(transactionsByMonth, taxScope),
  );
  const usedSummaries = summaries.filter(hasEntries);
  const transactions = usedSummaries
    .flatMap(({ owner, range, currency }) =>
      listOldestFirst(filterLedger(transactionsByMonth, { ownerId: owner.id, range, currency })),
    )
    .sort((left, right) => compareStrings(left.date, right.date));
  return {
    ...scope,
    summaries: usedSummaries.length > 0 ? usedSummaries : summaries.slice(0, 1),
    transactions,
    receiptCount: transactions.filter(({ receiptMediaId }) => receiptMediaId !== null).length,
  };
}
