import { useMemo } from 'react';
import { getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { listMissingInterest, type MissingInterest } from '@/domain/tax/bondInterest';
import { summarizeOwner, type OwnerSummary, type TaxScope } from '@/domain/tax/ownerSummary';
import { useProfile } from '@/hooks/account/useProfile';
import { useOwners } from '@/hooks/owners/useOwners';
import { useProperties } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';

/** Returns the summary of each owner, or only ownerId's, for the tax year that starts in taxYear. */
export function useTaxSummaries(taxYear: number, ownerId?: string): OwnerSummary[] {
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);
  const owners = useOwners();
  const profile = useProfile();
  const currency = useActiveCurrency();

  return useMemo(
    () =>
      owners
        .filter(({ id }) => ownerId === undefined || id === ownerId)
        .map((owner) => {
          const range = getTaxYearRange(taxYear, getTaxYearStart(profile, owner));
          return summarizeOwner(transactionsByMonth, { owner, range, currency });
        }),
    [currency, ownerId, owners, profile, taxYear, transactionsByMonth],
  );
}

export function useMissingInterest(scope: TaxScope): MissingInterest[] {
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);
  const properties = useProperties();
  const today = useToday();
  return useMemo(
    () => listMissingInterest(transactionsByMonth, properties, scope, today),
    [properties, scope, today, transactionsByMonth],
  );
}
