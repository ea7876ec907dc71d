import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Thumbnail } from '@/components/media/MediaImage';
import { UploadBadge } from '@/components/media/UploadStatus';
import type { ItemDraft } from '@/domain/inspections/checklist';

export function ItemPhotos({ item }: { item: ItemDraft }) {
  const { navigate } = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {item.photoIds.map((mediaId, index) => (
        <Pressable
          key={mediaId}
          role="button"
          aria-label={`Photo ${index + 1} of ${item.item}`}
          onPress={() => navigate('InspectionPhoto', { itemId: item.id, mediaId })}
          className="active:opacity-70"
        >
          <Thumbnail mediaId={mediaId} className="h-14 w-14 rounded-xl" />
        </Pressable>
      ))}
      <UploadBadge mediaIds={item.photoIds} />
    </View>
  );
}
