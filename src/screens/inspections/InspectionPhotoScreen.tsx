import Trash2 from 'lucide-react-native/icons/trash-2';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { buildWrite } from '@/domain/records/writes';
import { usePhotoPager } from '@/hooks/media/usePhotoPager';
import { useRecord } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import type { ScreenProps } from '@/navigation/routes';

export function InspectionPhotoScreen({ route }: ScreenProps<'InspectionPhoto'>) {
  const item = useRecord('inspectionItems', route.params.itemId);
  const inspection = useRecord('inspections', item?.inspectionId);
  const pager = usePhotoPager(item?.photoIds ?? [], route.params.mediaId);
  const saveWrites = useSaveWrites();
  if (!item || pager.index < 0) return null;

  const mediaId = item.photoIds[pager.index];
  const otherPhotoIds = item.photoIds.filter((id) => id !== mediaId);
  const removal = buildWrite('save', 'inspectionItems', { ...item, photoIds: otherPhotoIds });
  const deletePhoto = (): Promise<boolean> =>
    saveWrites([{ ...removal, removedPhotoId: mediaId }], {
      message: 'Photo deleted',
      undoWrites: [buildWrite('save', 'inspectionItems', item)],
    });

  return (
    <PhotoViewer title={item.item} mediaId={mediaId} pager={pager}>
      {item.note ? (
        <Text numberOfLines={3} className="text-center">
          {item.note}
        </Text>
      ) : null}
      {inspection?.status === 'draft' && (
        <Button
          isCompact
          variant="destructive"
          icon={Trash2}
          label="Delete photo"
          onPress={deletePhoto}
        />
      )}
    </PhotoViewer>
  );
}
