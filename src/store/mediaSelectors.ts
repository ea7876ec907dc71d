import { isRecordEntry } from '@/domain/records/writes';
import type { CollectionName, Draft } from '@/lib/api/types';
import { COLLECTION_NAMES } from './collections';
import { selectRecords } from './recordSelectors';
import type { RootState } from './store';
import { uploadsAdapter } from './uploadsSlice';

export const { selectAll: selectUploads, selectTotal: selectUploadCount } =
  uploadsAdapter.getSelectors((state: RootState) => state.uploads);

const MEDIA_ID_READERS: { [Name in CollectionName]?: (record: Draft<Name>) => string[] } = {
  documents: ({ mediaId }) => [mediaId],
  inspectionItems: ({ photoIds }) => photoIds,
  propertyPhotos: ({ mediaId }) => [mediaId],
  transactions: ({ receiptMediaId }) => (receiptMediaId ? [receiptMediaId] : []),
};

function listMediaIds<Name extends CollectionName>(
  collection: Name,
  record: Draft<Name>,
): string[] {
  return MEDIA_ID_READERS[collection]?.(record) ?? [];
}

/** Returns the files that a record, a write under "Not saved" or the upload queue refers to. */
export function selectReferencedMediaIds(state: RootState): Set<string> {
  return new Set([
    ...COLLECTION_NAMES.flatMap((collection) =>
      selectRecords(state, collection).flatMap((record) => listMediaIds(collection, record)),
    ),
    ...state.records.rejected.flatMap((entry) =>
      isRecordEntry(entry) ? listMediaIds(entry.collection, entry.record) : [],
    ),
    ...state.uploads.ids,
  ]);
}
