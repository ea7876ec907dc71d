import FileText from 'lucide-react-native/icons/file-text';
import { Pressable, View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isPhotoMime } from '@/domain/media/files';
import type { VaultDocument } from '@/lib/api/types';

export function DocumentPreview({
  document,
  onPress,
}: {
  document: VaultDocument;
  onPress: () => void;
}) {
  const isPhoto = isPhotoMime(document.mime);
  return (
    <Pressable
      role="button"
      aria-label={`Open ${document.title}`}
      onPress={() => onPress()}
      className={`overflow-hidden rounded-2xl active:opacity-80 ${isPhoto ? 'h-80 bg-inset' : 'h-52 bg-primary-soft'}`}
    >
      {isPhoto ? (
        <MediaImage mediaId={document.mediaId} />
      ) : (
        <View className="m-auto h-36 w-28 items-center justify-center gap-2 rounded-xl bg-surface">
          <Icon icon={FileText} color="primary" size={44} />
          <Text variant="heading" color="primary" numberOfLines={1}>
            {document.extension.toUpperCase() || 'File'}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
