import { useProfile } from '@/hooks/account/useProfile';
import type { Currency } from '@/lib/api/types';
import { selectActiveCurrency } from '@/store/ledgerSelectors';
import { useAppSelector } from './useRecords';

/** Returns the one currency that totals are shown in. CurrencySwitch changes it. */
export function useActiveCurrency(): Currency {
  const profile = useProfile();
  return useAppSelector(selectActiveCurrency) ?? profile.currency;
}
