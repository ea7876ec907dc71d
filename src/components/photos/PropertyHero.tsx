import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { Pressable, View } from 'react-native';
import { AddFileFlow } from '@/components/media/AddFileFlow';
import { UploadBadge } from '@/components/media/UploadStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text';
import { useAddPropertyPhotos, usePropertyPhotos } from '@/hooks/photos/usePropertyPhotos';
import { useWriteDisclosure } from '@/hooks/subscription/useWriteDisclosure';
import type { Property } from '@/lib/api/types';
import { PropertyCover } from './PropertyCover';

/** The cover at the top of a property's detail. It opens the gallery, or adds the first photos. */
export function PropertyHero({ property }: { property: Property }) {
  const { navigate } = useNavigation();
  const photos = usePropertyPhotos(property.id);
  const addPhotos = useAddPropertyPhotos(property.id);
  const flow = useWriteDisclosure();
  const hasPhotos = photos.length > 0;

  return (
    <>
      <Pressable
        role="button"
        onPress={
          hasPhotos ? () => navigate('PropertyPhotos', { propertyId: property.id }) : flow.open
        }
        className="active:opacity-80"
      >
        <PropertyCover
          property={property}
          className={`rounded-2xl ${hasPhotos ? 'h-52' : 'h-40'}`}
        />
        <View className="absolute left-2.5 top-2.5">
          <UploadBadge mediaIds={photos.map(({ mediaId }) => mediaId)} />
        </View>
        <View className="absolute bottom-2.5 right-2.5 min-h-9 flex-row items-center gap-1.5 rounded-full bg-surface px-3.5">
          <Icon icon={hasPhotos ? Images : Camera} size={16} />
          <Text variant="captionMedium">
            {hasPhotos ? formatCount(photos.length, 'photo') : 'Add photos'}
          </Text>
        </View>
      </Pressable>
      {flow.isOpen && (
        <AddFileFlow title="Add photos" purpose="photo" onAdd={addPhotos} onClose={flow.close} />
      )}
    </>
  );
}
