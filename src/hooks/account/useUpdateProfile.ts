import { useCallback } from 'react';
import { COUNTRIES } from '@/constants/countries';
import { useQueueWrites } from '@/hooks/records/useSaveWrites';
import type { CountryCode, ProfileChanges } from '@/lib/api/types';

/** A country also sets the currency of new records and the tax year. */
export function getCountryChanges(country: CountryCode): ProfileChanges {
  const { currency, taxYearStart } = COUNTRIES[country];
  return {
    country,
    currency,
    taxYearStartMonth: taxYearStart.month,
    taxYearStartDay: taxYearStart.day,
  };
}

/** Profile changes need no subscription. */
export function useUpdateProfile(): (changes: ProfileChanges) => Promise<boolean> {
  const queueWrites = useQueueWrites();
  return useCallback(
    (changes) => queueWrites([{ operation: 'updateProfile', changes }]),
    [queueWrites],
  );
}
