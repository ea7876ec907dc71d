import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { View } from 'react-native';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { AccountantPack } from '@/domain/accountantPack/pack';
import { usePackExport } from '@/hooks/accountantPack/usePackExport';
import { MissingReceiptsSheet } from './MissingReceiptsSheet';

interface PackProgressProps {
  finishedCount: number;
  receiptCount: number;
  onCancel: () => void;
}

function PackProgress({ finishedCount, receiptCount, onCancel }: PackProgressProps) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text variant="captionMedium">
          {finishedCount === 0
            ? 'Preparing the pack…'
            : `Receipt ${finishedCount} of ${receiptCount}`}
        </Text>
        <ProgressBar label="Receipts" pct={(finishedCount / Math.max(1, receiptCount)) * 100} />
      </View>
      <Button variant="neutral" isCompact label="Cancel" onPress={onCancel} />
    </View>
  );
}

export function PackFooter({ pack, fileTitle }: { pack: AccountantPack; fileTitle: string }) {
  const {
    isExporting,
    finishedCount,
    incompleteArchive,
    exportPack,
    cancelExport,
    dismissArchive,
  } = usePackExport(pack, fileTitle);

  return (
    <ScreenFooter>
      {isExporting ? (
        <PackProgress
          finishedCount={finishedCount}
          receiptCount={pack.receiptCount}
          onCancel={cancelExport}
        />
      ) : (
        <Button icon={FolderArchive} label="Create pack" onPress={exportPack} />
      )}
      {incompleteArchive && (
        <MissingReceiptsSheet
          archive={incompleteArchive}
          onRetry={exportPack}
          onClose={dismissArchive}
        />
      )}
    </ScreenFooter>
  );
}
