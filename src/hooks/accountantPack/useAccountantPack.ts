import { useMemo } from 'react';
import { buildChecklist, type Checklist } from '@/domain/accountantPack/checklist';
import { buildPack, type AccountantPack } from '@/domain/accountantPack/pack';
import { getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { useProfile } from '@/hooks/account/useProfile';
import { useProperties } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import type { Owner } from '@/lib/api/types';
import { selectBookingsToReview } from '@/store/bookingSelectors';
import { selectCurrencies, selectTransactionsByMonth } from '@/store/ledgerSelectors';

export function useAccountantPack(owner: Owner, taxYear: number): AccountantPack {
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);
  const usedCurrencies = useAppSelector(selectCurrencies);
  const activeCurrency = useActiveCurrency();
  const profile = useProfile();

  return useMemo(
    () =>
      buildPack(transactionsByMonth, {
        owner,
        range: getTaxYearRange(taxYear, getTaxYearStart(profile, owner)),
        currencies: [...new Set([activeCurrency, ...usedCurrencies])],
      }),
    [activeCurrency, owner, profile, taxYear, transactionsByMonth, usedCurrencies],
  );
}

export function usePackChecklist(pack: AccountantPack): Checklist {
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);
  const bookingsToReview = useAppSelector(selectBookingsToReview);
  const properties = useProperties();
  const today = useToday();

  return useMemo(
    () => buildChecklist(pack, { transactionsByMonth, properties, bookingsToReview }, today),
    [bookingsToReview, pack, properties, today, transactionsByMonth],
  );
}
