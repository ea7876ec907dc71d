import { useMemo } from 'react';
import type { MediaFile } from '@/domain/media/files';
import { getNextOrder, sortByOrder } from '@/domain/records/ordering';
import { buildWrite } from '@/domain/records/writes';
import { formatCount } from '@/domain/text';
import { useEnqueueFiles } from '@/hooks/media/useUploads';
import { useRecords } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import type { PropertyPhoto } from '@/lib/api/types';

/** Returns a property's photos with the cover first. */
export function usePropertyPhotos(propertyId: string): PropertyPhoto[] {
  const photos = useRecords('propertyPhotos');
  return useMemo(
    () => sortByOrder(photos.filter((photo) => photo.propertyId === propertyId)),
    [photos, propertyId],
  );
}

export function useAddPropertyPhotos(propertyId: string): (files: MediaFile[]) => Promise<boolean> {
  const { generateId } = useServices();
  const nextOrder = getNextOrder(usePropertyPhotos(propertyId));
  const enqueueFiles = useEnqueueFiles();
  const saveWrites = useSaveWrites();

  return async (files) => {
    const writes = files.map(({ mediaId }, index) =>
      buildWrite('save', 'propertyPhotos', {
        id: generateId(),
        propertyId,
        mediaId,
        caption: '',
        order: nextOrder + index,
      }),
    );
    return (
      (await enqueueFiles(files)) &&
      saveWrites(writes, { message: `${formatCount(files.length, 'photo')} added` })
    );
  };
}
