import { useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useRequireWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useShowToast } from '@/hooks/useToast';
import { syncCalendarLink } from '@/lib/api/calendarLinks';
import { describeRequestError } from '@/lib/api/errors';

export const CALENDAR_OFFLINE_MESSAGE =
  'You’re offline. Calendars sync again when you’re connected.';

export function useCalendarSync(): {
  isSyncing: boolean;
  syncLinks: (linkIds: string[]) => Promise<void>;
} {
  const { client, sync } = useAccount();
  const isOnline = useIsOnline();
  const requireWriteAccess = useRequireWriteAccess();
  const showToast = useShowToast();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncLinks(linkIds: string[]): Promise<void> {
    if (!requireWriteAccess()) return;
    if (!isOnline) return showToast({ message: CALENDAR_OFFLINE_MESSAGE, isError: true });
    setIsSyncing(true);
    try {
      // The first sync sends a new or edited link; the second fetches the imported bookings.
      await sync.requestSync();
      const links = await Promise.all(linkIds.map((id) => syncCalendarLink(client, id)));
      await sync.requestSync();
      const errorMessage = links.find(({ lastError }) => lastError !== null)?.lastError;
      showToast(
        errorMessage
          ? { message: errorMessage, isError: true }
          : { message: 'Calendar is up to date' },
      );
    } catch (error) {
      showToast({ message: describeRequestError(error), isError: true });
    } finally {
      setIsSyncing(false);
    }
  }

  return { isSyncing, syncLinks };
}
