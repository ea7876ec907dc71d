import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenContent';
import { AddFileFlow } from '@/components/media/AddFileFlow';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AddButton } from '@/components/ui/IconButton';
import { useAddPropertyPhotos, usePropertyPhotos } from '@/hooks/photos/usePropertyPhotos';
import { useWriteDisclosure } from '@/hooks/subscription/useWriteDisclosure';
import type { ScreenProps } from '@/navigation/routes';

const COLUMN_COUNT = 2;

export function PropertyPhotosScreen({ route }: ScreenProps<'PropertyPhotos'>) {
  const { propertyId } = route.params;
  const photos = usePropertyPhotos(propertyId);
  const addPhotos = useAddPropertyPhotos(propertyId);
  const flow = useWriteDisclosure();

  return (
    <RecordGate collection="properties" id={propertyId}>
      {() => (
        <Screen title="Photos" actions={<AddButton label="Add photos" onPress={flow.open} />}>
          <ScreenList
            data={photos}
            numColumns={COLUMN_COUNT}
            overrideItemLayout={(layout, _photo, index) => {
              layout.span = index === 0 ? COLUMN_COUNT : 1;
            }}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => <PhotoTile photo={item} index={index} />}
            ListEmptyComponent={
              <EmptyState
                icon={Images}
                title="No photos yet"
                message="The first photo becomes this property’s cover."
              >
                <Button icon={Camera} label="Add first photo" onPress={flow.open} />
              </EmptyState>
            }
          />
          {flow.isOpen && (
            <AddFileFlow
              title="Add photos"
              purpose="photo"
              onAdd={addPhotos}
              onClose={flow.close}
            />
          )}
        </Screen>
      )}
    </RecordGate>
  );
}
