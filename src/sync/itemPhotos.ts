// An inspection item lists its photos, so last write wins would drop those that another phone added.
import type { OutboxEntry } from '@/domain/records/writes';
import type { InspectionItem } from '@/lib/api/types';

type ItemEntry = Extract<OutboxEntry, { collection: 'inspectionItems' }>;

export function isItemSave(entry: OutboxEntry): entry is ItemEntry {
  return entry.operation === 'save' && entry.collection === 'inspectionItems';
}

/** Returns each save with the photos that its item has on the server when that save is applied. */
export function mergeItemPhotos(
  saves: readonly ItemEntry[],
  storedItems: readonly InspectionItem[],
): ItemEntry[] {
  const photoIdsByItemId = new Map(storedItems.map(({ id, photoIds }) => [id, photoIds]));
  return saves.map((save) => {
    const { record, removedPhotoId } = save;
    const allIds = new Set([...record.photoIds, ...(photoIdsByItemId.get(record.id) ?? [])]);
    const photoIds = [...allIds].filter((id) => id !== removedPhotoId);
    photoIdsByItemId.set(record.id, photoIds);
    return { ...save, record: { ...record, photoIds } };
  });
}
