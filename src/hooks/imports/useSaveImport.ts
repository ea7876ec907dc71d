import { useState } from 'react';
import { planImport, type ImportPlan } from '@/domain/imports/importWrites';
import type { ImportReview } from '@/domain/imports/types';
import type { ParsedFile } from './useImportPreview';
import { useQueueInChunks } from './useQueueInChunks';

export interface SavedImport extends ImportPlan {
  queuedCount: number;
}

export function useSaveImport(fileName: string, { preview, context }: ParsedFile) {
  const { queuedPct, queueInChunks } = useQueueInChunks();
  const [savedImport, setSavedImport] = useState<SavedImport | null>(null);

  async function queueRemainder({ queuedCount, ...plan }: SavedImport): Promise<void> {
    const addedCount = await queueInChunks(plan.writes.slice(queuedCount));
    if (addedCount > 0) setSavedImport({ ...plan, queuedCount: queuedCount + addedCount });
  }

  // With the review's context, a row that another phone has imported meanwhile keeps its id.
  const saveImport = (review: ImportReview): Promise<void> =>
    queueRemainder({
      ...planImport(review, { fileName, kind: preview.kind }, context),
      queuedCount: 0,
    });

  return { queuedPct, savedImport, saveImport, queueRemainder };
}
