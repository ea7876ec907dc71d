import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { UploadsRow } from '@/components/media/UploadsRow';
import { EntryRow } from '@/components/sync/EntryRow';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { Button } from '@/components/ui/Button';
import { ListCard, ListCardSlice } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useIsOnline, useManualSync } from '@/hooks/sync/useSyncStatus';

export function SyncStatusScreen() {
  const entries = useAppSelector((state) => state.records.outbox);
  const isOnline = useIsOnline();
  const { isRefreshing, refreshRecords } = useManualSync();

  return (
    <Screen title="Sync">
      <ScreenList
        header={
          <>
            <ListCard>
              <SyncStatusRow />
              <UploadsRow />
            </ListCard>
            <Text variant="caption" color="muted">
              Every change is saved on this phone first, then sent to your account when there’s a
              connection.
            </Text>
          </>
        }
        data={entries}
        keyExtractor={({ updatedAt }) => updatedAt}
        renderItem={({ item, index }) => (
          <ListCardSlice isFirst={index === 0} isLast={index === entries.length - 1}>
            <EntryRow entry={item} />
          </ListCardSlice>
        )}
      />
      <ScreenFooter>
        <Button
          icon={RefreshCw}
          label="Sync now"
          isDisabled={!isOnline}
          isLoading={isRefreshing}
          onPress={refreshRecords}
        />
      </ScreenFooter>
    </Screen>
  );
}
