import type { Condition, ItemDraft } from '@/domain/inspections/checklist';
import type { MediaFile } from '@/domain/media/files';
import { buildWrite } from '@/domain/records/writes';
import { useAccount } from '@/hooks/account/useAccount';
import { useEnqueueFiles } from '@/hooks/media/useUploads';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { selectRecord } from '@/store/recordSelectors';

export function useSetCondition(): (
  items: readonly ItemDraft[],
  condition: Condition,
) => Promise<boolean> {
  const saveWrites = useSaveWrites();
  return (items, condition) =>
    saveWrites(items.map((item) => buildWrite('save', 'inspectionItems', { ...item, condition })));
}

export function useAddItemPhotos(item: ItemDraft): (files: MediaFile[]) => Promise<boolean> {
  const { store } = useAccount();
  const enqueueFiles = useEnqueueFiles();
  const saveWrites = useSaveWrites();

  return async (files) => {
    if (!(await enqueueFiles(files))) return false;
    // The item can change, on this phone or another, while the picker is open.
    const currentItem = selectRecord(store.getState(), 'inspectionItems', item.id) ?? item;
    const photoIds = [...currentItem.photoIds, ...files.map(({ mediaId }) => mediaId)];
    return saveWrites([buildWrite('save', 'inspectionItems', { ...currentItem, photoIds })]);
  };
}
