import { useState } from 'react';
import { getTaxYear, getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { hasEntries } from '@/domain/tax/ownerSummary';
import { useProfile } from '@/hooks/account/useProfile';
import { useTaxYears } from '@/hooks/ledger/useTaxYears';
import { useIsLoaded } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { useTaxSummaries } from './useTaxSummaries';

export function useTaxYear() {
  const profile = useProfile();
  const today = useToday();
  const isLoaded = useIsLoaded('transactions');
  const [selectedYear, selectTaxYear] = useState<number>();

  const start = getTaxYearStart(profile);
  const taxYear = selectedYear ?? getTaxYear(today, start);
  const summaries = useTaxSummaries(taxYear);
  const taxYears = useTaxYears(
    start,
    ...summaries.map(({ owner }) => getTaxYearStart(profile, owner)),
  );

  return {
    isLoaded,
    summaries: isLoaded
      ? summaries.filter((summary) => !summary.owner.archived || hasEntries(summary))
      : [],
    hasOwners: isLoaded && summaries.length > 0,
    range: getTaxYearRange(taxYear, start),
    taxYear,
    taxYears,
    selectTaxYear,
  };
}

export type TaxYearState = ReturnType<typeof useTaxYear>;
