import { hasBankingDetails } from '@/domain/bills/labels';
import { buildFileName } from '@/domain/reports/fileName';
import { useUnlock } from '@/hooks/bills/useUnlock';
import { useRecords } from '@/hooks/records/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useAccount } from './useAccount';

const FAILURE_MESSAGE =
  'Couldn’t download your data. Check your connection and free space, then try again.';

/** The archive holds any banking details in plain text, so it needs the same unlock as they do. */
export function useAccountExport() {
  const { network, sharing } = useServices();
  const { session, sync, uploads } = useAccount();
  const today = useToday();
  const needsUnlock = useRecords('recurringBills').some(hasBankingDetails);
  const { isRunning, runAction } = useAsyncAction(() => FAILURE_MESSAGE);

  const shareArchive = (): Promise<void> =>
    runAction(async () => {
      // Queued writes and files reach the server first, so the archive has them.
      await Promise.all([sync.requestSync(), uploads.requestRun()]);
      await sharing.shareDownload(
        `${network.apiUrl}/account/export`,
        { Authorization: `Bearer ${await session.getAccessToken()}` },
        { name: buildFileName(`Deedbook export ${today}`, 'zip'), mimeType: 'application/zip' },
      );
    });
  const unlock = useUnlock(shareArchive);

  return {
    unlock,
    isExporting: isRunning,
    exportAccount: needsUnlock ? unlock.requestUnlock : shareArchive,
  };
}
