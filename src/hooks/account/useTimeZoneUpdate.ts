import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useServices } from '@/hooks/useServices';
import { putProfile } from '@/lib/api/records';
import { useAccount } from './useAccount';

/** Sends the phone's time zone at launch and on reconnect, when it differs from the profile's. */
export function useTimeZoneUpdate(): void {
  const { clock } = useServices();
  const { client, store } = useAccount();
  const isOnline = useIsOnline();

  // The effect does not depend on the profile, or phones in two zones would alternate forever.
  useEffect(() => {
    const timeZone = clock.getTimeZone();
    if (isOnline && timeZone !== store.getState().sync.profile?.timeZone) {
      // The member entered nothing here, so a failure waits for the next launch or reconnect.
      putProfile(client, { timeZone }).catch(() => undefined);
    }
  }, [client, clock, isOnline, store]);
}
