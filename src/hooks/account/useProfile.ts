import { shallowEqual } from 'react-redux';
import { COUNTRIES, type Country } from '@/constants/countries';
import { useAppSelector } from '@/hooks/records/useRecords';
import type { Profile } from '@/lib/api/types';
import { selectProfile } from '@/store/recordSelectors';

export function useProfile(): Profile {
  const profile = useAppSelector(selectProfile, shallowEqual);
  if (!profile) throw new Error('useProfile was called before the profile was loaded');
  return profile;
}

export function useCountry(): Country {
  const country = useAppSelector((state) => selectProfile(state)?.country);
  if (!country) throw new Error('useCountry was called before profile.country was set');
  return COUNTRIES[country];
}
