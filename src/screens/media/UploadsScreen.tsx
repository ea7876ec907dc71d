import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Screen } from '@/components/layout/Screen';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StorageCard } from '@/components/media/StorageCard';
import { UploadCard } from '@/components/media/UploadCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useEnqueueFiles, useUploads } from '@/hooks/media/useUploads';

export function UploadsScreen() {
  const uploads = useUploads();
  const enqueueFiles = useEnqueueFiles();
  const refusedUploads = uploads.filter(({ refusal }) => refusal);

  return (
    <Screen title="Uploads and storage">
      <ScreenList
        header={<StorageCard />}
        data={uploads}
        keyExtractor={({ mediaId }) => mediaId}
        renderItem={({ item }) => <UploadCard key={item.mediaId} upload={item} />}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="positive"
            title="Nothing to upload"
            message="Files that you add without a connection wait here."
          />
        }
      />
      {refusedUploads.length > 1 && (
        <ScreenFooter>
          <Button icon={RefreshCw} label="Retry all" onPress={() => enqueueFiles(refusedUploads)} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
