import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeTransaction } from '@/domain/accountantPack/receiptFiles';
import { formatCount } from '@/domain/text';
import type { IncompleteArchive } from '@/hooks/accountantPack/usePackExport';
import { useReportContext } from '@/hooks/reports/useReportContext';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

const ROW_HEIGHT = 64;
// Part of a row is visible, which shows that the list scrolls.
const MAX_VISIBLE_ROW_COUNT = 2.6;

interface MissingReceiptsSheetProps {
  archive: IncompleteArchive;
  onRetry: () => void;
  onClose: () => void;
}

export function MissingReceiptsSheet({ archive, onRetry, onClose }: MissingReceiptsSheetProps) {
  const { missingReceipts, shareArchive } = archive;
  const context = useReportContext();
  const cause = useIsOnline()
    ? 'Check your connection and free space. A receipt from another phone may still be uploading.'
    : 'You’re offline, so only the receipts on this phone were added.';

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet
      title={`Couldn’t add ${formatCount(missingReceipts.length, 'receipt')}`}
      onClose={onClose}
    >
      <Text color="muted">{cause} The pack lists what is missing.</Text>
      <View
        className="rounded-xl border border-border px-3"
        style={{ height: Math.min(missingReceipts.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT }}
      >
        <FlashList
          nestedScrollEnabled
          data={missingReceipts}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <ListRow {...describeTransaction(item.transaction, context)} />}
          ItemSeparatorComponent={Divider}
        />
      </View>
      <Button label="Try again" onPress={() => closeAndRun(onRetry)} />
      <Button variant="secondary" label="Share anyway" onPress={() => closeAndRun(shareArchive)} />
    </Sheet>
  );
}
