import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { FileThumbnail } from '@/components/media/FileThumbnail';
import { UploadBadge } from '@/components/media/UploadStatus';
import { ListRow } from '@/components/ui/ListRow';
import { toLocalDate } from '@/domain/dates/calendar';
import { formatDate } from '@/domain/dates/formatDate';
import { joinDetails } from '@/domain/text';
import { useUpload } from '@/hooks/media/useUploads';
import { useRecord } from '@/hooks/records/useRecords';
import type { VaultDocument } from '@/lib/api/types';

export const DocumentRow = memo(function DocumentRow({ document }: { document: VaultDocument }) {
  const { navigate } = useNavigation();
  const { mediaId, mime, extension } = document;
  const property = useRecord('properties', document.propertyId);
  const upload = useUpload([mediaId]);

  return (
    <ListRow
      leading={<FileThumbnail mediaId={mediaId} mime={mime} extension={extension} />}
      title={document.title}
      detail={joinDetails(formatDate(toLocalDate(document.createdAt)), property?.name)}
      trailing={null}
      status={
        upload && (
          <View className="flex-row pt-1">
            <UploadBadge mediaIds={[mediaId]} />
          </View>
        )
      }
      onPress={() => navigate('Document', { documentId: document.id })}
    />
  );
});
