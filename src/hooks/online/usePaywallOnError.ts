import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { getResponseStatus } from '@/lib/api/errors';

/** A 402 means that the stored profile is stale, so this pulls it and opens the paywall. */
export function usePaywallOnError(error: unknown): void {
  const { navigate } = useNavigation();
  const { sync } = useAccount();

  useEffect(() => {
    if (getResponseStatus(error) !== 402) return;
    void sync.requestSync();
    navigate('Paywall');
  }, [error, navigate, sync]);
}
