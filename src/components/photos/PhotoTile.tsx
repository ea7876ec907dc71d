import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { Pressable, View } from 'react-native';
import { Thumbnail } from '@/components/media/MediaImage';
import { UploadBadge } from '@/components/media/UploadStatus';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import type { PropertyPhoto } from '@/lib/api/types';

/** A cell of the two-column gallery. The cover, at index 0, spans both columns. */
export function PhotoTile({ photo, index }: { photo: PropertyPhoto; index: number }) {
  const { navigate } = useNavigation();
  const isCover = index === 0;
  const gutterClass = index % 2 === 1 ? 'pr-1.5' : 'pl-1.5';

  return (
    <View className={`pb-3 ${isCover ? '' : gutterClass}`}>
      <Pressable
        role="button"
        aria-label={joinDetails(isCover ? 'Cover photo' : `Photo ${index + 1}`, photo.caption)}
        onPress={() =>
          navigate('PropertyPhoto', { propertyId: photo.propertyId, photoId: photo.id })
        }
        className="overflow-hidden rounded-2xl bg-surface active:opacity-80"
      >
        <Thumbnail mediaId={photo.mediaId} className={isCover ? 'h-52' : 'h-32'} />
        <View className="absolute left-2 top-2 flex-row gap-1.5">
          {isCover && <Badge tone="primary" icon={Star} label="Cover" />}
          <UploadBadge mediaIds={[photo.mediaId]} />
        </View>
        <Text
          variant="captionMedium"
          color={photo.caption ? 'foreground' : 'muted'}
          numberOfLines={1}
          className="px-3 py-2.5"
        >
          {photo.caption || 'No caption'}
        </Text>
      </Pressable>
    </View>
  );
}
