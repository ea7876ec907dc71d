import { View } from 'react-native';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { buildWrite } from '@/domain/records/writes';
import { usePhotoPager } from '@/hooks/media/usePhotoPager';
import { usePropertyPhotos } from '@/hooks/photos/usePropertyPhotos';
import { useRecord } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import type { ScreenProps } from '@/navigation/routes';

export function PropertyPhotoScreen({ route, navigation }: ScreenProps<'PropertyPhoto'>) {
  const { propertyId, photoId } = route.params;
  const property = useRecord('properties', propertyId);
  const photos = usePropertyPhotos(propertyId);
  const pager = usePhotoPager(
    photos.map(({ id }) => id),
    photoId,
  );
  const saveWrites = useSaveWrites();
  const deletePhoto = useDeleteRecord('propertyPhotos');
  if (!property || pager.index < 0) return null;

  const photo = photos[pager.index];
  const makeCover = (): Promise<boolean> =>
    saveWrites([buildWrite('save', 'propertyPhotos', { ...photo, order: photos[0].order - 1 })], {
      message: 'Cover changed',
    });

  return (
    <PhotoViewer title={property.name} mediaId={photo.mediaId} pager={pager}>
      {photo.caption ? <Text className="text-center">{photo.caption}</Text> : null}
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          label="Caption"
          onPress={() => navigation.navigate('CaptionForm', { photo })}
          className="flex-auto"
        />
        <Button
          isCompact
          variant="secondary"
          label="Make cover"
          isDisabled={pager.index === 0}
          onPress={makeCover}
          className="flex-auto"
        />
        <Button
          isCompact
          variant="destructive"
          label="Delete"
          onPress={() => deletePhoto(photo, 'Photo deleted')}
          className="flex-auto"
        />
      </View>
    </PhotoViewer>
  );
}
