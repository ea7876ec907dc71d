import { getTaxYear, getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { isReportable } from '@/domain/tax/ownerSummary';
import { useProfile } from '@/hooks/account/useProfile';
import type { LedgerSelection } from '@/hooks/ledger/useLedger';
import { useTaxYears } from '@/hooks/ledger/useTaxYears';
import { useIsLoaded, useRecords } from '@/hooks/records/useRecords';
import type { Filters } from '@/hooks/useFilters';
import { useToday } from '@/hooks/useToday';
import { useTaxSummaries } from './useTaxSummaries';

export function useTaxYear({ selection, updateSelection }: Filters<LedgerSelection>) {
  const profile = useProfile();
  const today = useToday();
  const isLoaded = useIsLoaded('transactions');
  const properties = useRecords('properties');
  const selectedYear = selection.taxYear === 'all' ? undefined : selection.taxYear;

  const start = getTaxYearStart(profile);
  const taxYear = selectedYear ?? getTaxYear(today, start);
  const summaries = useTaxSummaries(taxYear);
  const taxYears = useTaxYears(
    start,
    ...summaries.map(({ owner }) => getTaxYearStart(profile, owner)),
  );

  return {
    isLoaded,
    summaries: isLoaded ? summaries.filter((summary) => isReportable(summary, properties)) : [],
    hasOwners: isLoaded && summaries.length > 0,
    range: getTaxYearRange(taxYear, start),
    taxYear,
    taxYears,
    selectTaxYear: (year: number) => updateSelection({ taxYear: year }),
  };
}

export type TaxYearState = ReturnType<typeof useTaxYear>;
