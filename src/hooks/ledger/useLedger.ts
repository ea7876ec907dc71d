import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { getTaxYear, getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { createLedgerPredicate, filterLedger, type LedgerFilter } from '@/domain/ledger/ledger';
import { createTransactionSearch } from '@/domain/ledger/search';
import { useCountry, useProfile } from '@/hooks/account/useProfile';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useHiddenRecordToast } from '@/hooks/records/useHiddenRecordToast';
import { useAppSelector, useIsLoaded, useRecord, useRecordsById } from '@/hooks/records/useRecords';
import type { Filters } from '@/hooks/useFilters';
import { useToday } from '@/hooks/useToday';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';
import { currencySelected } from '@/store/viewSlice';

/** The member's choices in the filter row. */
export interface LedgerSelection extends Pick<
  LedgerFilter,
  'ownerId' | 'propertyId' | 'kind' | 'category'
> {
  /** undefined is the tax year that contains today. */
  taxYear?: number | 'all';
  /** null or undefined while the search field is closed. */
  query?: string | null;
}

/** Turns off the filter of an owner or a property that has been deleted. */
function useValidSelection(selection: LedgerSelection): LedgerSelection {
  const ownerId = useRecord('owners', selection.ownerId)?.id;
  const property = useRecord('properties', selection.propertyId);
  const propertyId = selection.propertyId && property?.id;
  return useMemo(() => ({ ...selection, ownerId, propertyId }), [ownerId, propertyId, selection]);
}

/** selection must keep its identity between renders. */
export function useFilteredLedger(selection: LedgerSelection) {
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);
  const isLoaded = useIsLoaded('transactions');
  const propertiesById = useRecordsById('properties');
  const profile = useProfile();
  const { vocabulary } = useCountry();
  const activeCurrency = useActiveCurrency();
  const today = useToday();

  const property = useRecord('properties', selection.propertyId);
  const owner = useRecord('owners', selection.ownerId ?? property?.ownerId);
  const currency = property?.currency ?? activeCurrency;
  const taxYearStart = useMemo(() => getTaxYearStart(profile, owner), [owner, profile]);
  const taxYear = selection.taxYear ?? getTaxYear(today, taxYearStart);

  const filter = useMemo(
    (): LedgerFilter => ({
      ...selection,
      currency,
      range: taxYear === 'all' ? undefined : getTaxYearRange(taxYear, taxYearStart),
      matchesSearch: selection.query
        ? createTransactionSearch(selection.query, propertiesById, vocabulary)
        : undefined,
    }),
    [currency, propertiesById, selection, taxYear, taxYearStart, vocabulary],
  );
  const ledger = useMemo(
    () => filterLedger(transactionsByMonth, filter),
    [filter, transactionsByMonth],
  );

  return {
    ledger,
    filter,
    isLoaded,
    hasTransactions: transactionsByMonth.size > 0,
    taxYear,
    taxYearStart,
  };
}

/** The state of a transaction list. */
export function useLedger(filters: Filters<LedgerSelection>) {
  const { updateSelection, replaceSelection } = filters;
  const dispatch = useDispatch();
  const profile = useProfile();
  const selection = useValidSelection(filters.selection);
  const filteredLedger = useFilteredLedger(selection);

  const setQuery = useCallback(
    (query: string | null) => updateSelection({ query }),
    [updateSelection],
  );

  useHiddenRecordToast('transactions', {
    isListed: createLedgerPredicate(filteredLedger.filter),
    revealRecord: ({ currency, date }) => {
      dispatch(currencySelected(currency));
      replaceSelection({ taxYear: getTaxYear(date, getTaxYearStart(profile)) });
    },
  });

  return {
    ...filteredLedger,
    selection,
    updateSelection,
    query: selection.query ?? null,
    setQuery,
    clearFilters: () => replaceSelection({ taxYear: 'all' }),
  };
}

export type LedgerState = ReturnType<typeof useLedger>;
