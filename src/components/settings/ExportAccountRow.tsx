import Download from 'lucide-react-native/icons/download';
import { NoLockPrompt } from '@/components/bills/NoLockPrompt';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountExport } from '@/hooks/account/useAccountExport';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

export function ExportAccountRow() {
  const isOnline = useIsOnline();
  const { exportAccount, isExporting, unlock } = useAccountExport();
  return (
    <>
      <ListRow
        icon={Download}
        tone={isOnline ? 'primary' : 'neutral'}
        title="Export all data"
        detail={isOnline ? 'Everything you’ve saved, in one ZIP' : 'Needs a connection'}
        isLoading={isExporting}
        onPress={isOnline ? exportAccount : undefined}
      />
      <NoLockPrompt unlock={unlock} />
    </>
  );
}
