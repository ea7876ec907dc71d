import { useCallback } from 'react';
import { COUNTRIES } from '@/constants/countries';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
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

export function useUpdateProfile(): (changes: ProfileChanges) => Promise<boolean> {
  const saveWrites = useSaveWrites();
  return useCallback(
    (changes) => saveWrites([{ operation: 'updateProfile', changes }]),
    [saveWrites],
  );
}
