import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatFileSize, splitFileName } from '@/domain/media/files';
import type { Upload } from '@/domain/media/uploads';
import { buildFileName } from '@/domain/reports/fileName';
import { useAccount } from '@/hooks/account/useAccount';
import { useMediaActions } from '@/hooks/media/useMediaActions';
import { useUploadPct } from '@/hooks/media/useUploads';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/records/useSaveWrites';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { FileThumbnail } from './FileThumbnail';
import { UploadNotice } from './UploadStatus';

export function UploadCard({ upload }: { upload: Upload }) {
  const { mediaId, mime, name, refusal, sizeBytes } = upload;
  const { stem, extension } = splitFileName(name);
  const { uploads } = useAccount();
  const pct = useUploadPct([mediaId]);
  const confirmation = useDisclosure();
  const { shareFile } = useMediaActions(mediaId, {
    name: buildFileName(stem, extension),
    mimeType: mime,
  });
  const { runAction } = useAsyncAction(() => STORAGE_FAILURE_MESSAGE);

  return (
    <Card>
      <View className="-my-3">
        <ListRow
          leading={<FileThumbnail mediaId={mediaId} mime={mime} extension={extension} />}
          title={name}
          detail={formatFileSize(sizeBytes)}
        />
      </View>
      {pct === null ? (
        <UploadNotice mediaIds={[mediaId]} />
      ) : (
        <ProgressBar label={`Uploading ${name}`} pct={pct} />
      )}
      {refusal && (
        <View className="flex-row gap-2">
          <Button
            isCompact
            variant="secondary"
            label="Save a copy"
            onPress={shareFile}
            className="flex-auto"
          />
          <Button
            isCompact
            variant="neutral"
            label="Cancel upload"
            onPress={confirmation.open}
            className="flex-auto"
          />
        </View>
      )}
      {confirmation.isOpen && (
        <ConfirmSheet
          title="Cancel this upload?"
          message="The file won’t reach your account or your other phones, and it’s lost when you sign out."
          actions={[
            {
              label: 'Cancel upload',
              variant: 'destructive',
              onPress: () => runAction(() => uploads.removeUpload(mediaId)),
            },
          ]}
          cancelLabel="Keep it"
          onClose={confirmation.close}
        />
      )}
    </Card>
  );
}
