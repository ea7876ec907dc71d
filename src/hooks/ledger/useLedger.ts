import { useCallback, useMemo, useState } from 'react';
import { getTaxYear, getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { filterLedger, type LedgerFilter } from '@/domain/ledger/ledger';
import { createTransactionSearch } from '@/domain/ledger/search';
import { useCountry, useProfile } from '@/hooks/account/useProfile';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useAppSelector, useIsLoaded, useRecord, useRecordsById } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';

/** The member's choices in the filter row. */
export interface LedgerSelection extends Pick<
  LedgerFilter,
  'ownerId' | 'propertyId' | 'kind' | 'category'
> {
  /** undefined is the tax year that contains today. */
  taxYear?: number | 'all';
}

export function useLedger(initialSelection: LedgerSelection = {}) {
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);
  const isLoaded = useIsLoaded('transactions');
  const propertiesById = useRecordsById('properties');
  const profile = useProfile();
  const { vocabulary } = useCountry();
  const activeCurrency = useActiveCurrency();
  const today = useToday();
  const [selection, setSelection] = useState(initialSelection);
  // null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);

  const owner = useRecord('owners', selection.ownerId);
  const taxYearStart = useMemo(() => getTaxYearStart(profile, owner), [owner, profile]);
  const taxYear = selection.taxYear ?? getTaxYear(today, taxYearStart);

  const filter = useMemo(
    (): LedgerFilter => ({
      ...selection,
      currency: propertiesById.get(selection.propertyId ?? '')?.currency ?? activeCurrency,
      range: taxYear === 'all' ? undefined : getTaxYearRange(taxYear, taxYearStart),
      matchesSearch: query ? createTransactionSearch(query, propertiesById, vocabulary) : undefined,
    }),
    [activeCurrency, propertiesById, query, selection, taxYear, taxYearStart, vocabulary],
  );
  const ledger = useMemo(
    () => filterLedger(transactionsByMonth, filter),
    [filter, transactionsByMonth],
  );

  const updateSelection = useCallback(
    (changes: LedgerSelection) => setSelection((current) => ({ ...current, ...changes })),
    [],
  );

  function clearFilters(): void {
    setSelection({ taxYear: 'all' });
    setQuery(null);
  }

  return {
    ledger,
    filter,
    isLoaded,
    hasTransactions: transactionsByMonth.size > 0,
    selection,
    taxYear,
    taxYearStart,
    updateSelection,
    query,
    setQuery,
    clearFilters,
  };
}

export type LedgerState = ReturnType<typeof useLedger>;
