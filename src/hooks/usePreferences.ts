import { useEffect, useMemo, useState } from 'react';
import type { ColorScheme } from '@/constants/theme';
import type { KeyValueStorage } from '@/lib/services/types';
import { createRequiredContext } from './createRequiredContext';

/** Choices that belong to the phone and not to the account. */
export interface Preferences {
  appearance: ColorScheme | 'system';
  areAmountsHidden: boolean;
}

interface PreferencesValue extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', areAmountsHidden: false };

export const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('Preferences');

/** Returns null until the stored preferences have been read. */
export function useStoredPreferences(storage: KeyValueStorage): PreferencesValue | null {
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    storage
      .multiGet([STORAGE_KEY])
      .then(([[, json]]) => setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}') }))
      .catch(() => setPreferences(DEFAULT_PREFERENCES));
  }, [storage]);

  return useMemo(
    () =>
      preferences && {
        ...preferences,
        updatePreferences: (changes) => {
          const nextPreferences = { ...preferences, ...changes };
          setPreferences(nextPreferences);
          return storage.multiSet([[STORAGE_KEY, JSON.stringify(nextPreferences)]]);
        },
      },
    [preferences, storage],
  );
}
