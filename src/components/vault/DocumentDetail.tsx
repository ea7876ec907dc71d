import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { UploadNotice } from '@/components/media/UploadStatus';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/dates/calendar';
import { formatDate } from '@/domain/dates/formatDate';
import { formatFileSize, isPhotoMime } from '@/domain/media/files';
import { buildFileName } from '@/domain/reports/fileName';
import { joinDetails } from '@/domain/text';
import { UNFILED_LABEL } from '@/domain/vault/documents';
import { useMediaActions } from '@/hooks/media/useMediaActions';
import { useRecord } from '@/hooks/records/useRecords';
import { useDeleteRecord } from '@/hooks/records/useSaveWrites';
import type { VaultDocument } from '@/lib/api/types';
import { DocumentPreview } from './DocumentPreview';

export function DocumentDetail({ document }: { document: VaultDocument }) {
  const { navigate } = useNavigation();
  const { mediaId, mime, title } = document;
  const tab = useRecord('vaultTabs', document.tabId);
  const property = useRecord('properties', document.propertyId);
  const deleteDocument = useDeleteRecord('documents');
  const file = { name: buildFileName(title, document.extension), mimeType: mime };
  const { isLoading, openFile, shareFile } = useMediaActions(mediaId, file);
  const openDocument = isPhotoMime(mime)
    ? () => navigate('Photo', { mediaId, title, file })
    : openFile;

  return (
    <Screen title="Document">
      <ScreenScroll>
        <UploadNotice mediaIds={[mediaId]} />
        <DocumentPreview document={document} onPress={openDocument} />
        <Card>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge tone="primary" label={tab?.name ?? UNFILED_LABEL} />
            {property && <Badge label={property.name} />}
          </View>
          <View>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                `Added ${formatDate(toLocalDate(document.createdAt))}`,
                formatFileSize(document.sizeBytes),
              )}
            </Text>
          </View>
        </Card>
        <ListCard>
          <ListRow
            icon={Pencil}
            title="Rename or move"
            onPress={() => navigate('DocumentForm', { document })}
          />
          <ListRow
            icon={Trash2}
            tone="negative"
            title="Delete"
            trailing={null}
            onPress={() => deleteDocument(document, 'Document deleted')}
          />
        </ListCard>
      </ScreenScroll>
      <ScreenFooter>
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            icon={Share}
            label="Share"
            isDisabled={isLoading}
            onPress={shareFile}
            className="flex-1"
          />
          <Button
            icon={Eye}
            label="Open"
            isLoading={isLoading}
            onPress={openDocument}
            className="flex-1"
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}
