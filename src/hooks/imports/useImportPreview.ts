import { useEffect, useEffectEvent, useState } from 'react';
import { createReview } from '@/domain/imports/review';
import type { ImportContext, ImportReview } from '@/domain/imports/types';
import type { LocalFile } from '@/domain/media/files';
import { useAccount } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';
import { previewImport } from '@/lib/api/imports';
import type { ImportMapping, ImportPreview } from '@/lib/api/types';
import {
  describeImportError,
  FILE_TOO_LARGE,
  MAX_IMPORT_BYTES,
  type ImportFailure,
} from './describeImportError';
import { useReadImportContext } from './useReadImportContext';

export interface ParsedFile {
  preview: ImportPreview;
  review: ImportReview;
  context: ImportContext;
}

type PreviewState =
  | { status: 'loading' }
  | { status: 'failed'; failure: ImportFailure }
  | ({ status: 'parsed' } & ParsedFile);

export type RequestPreview = (mapping: Partial<ImportMapping>) => void;

/** Has the server read file, and again for each new mapping. Unmounting removes the picker's copy. */
export function useImportPreview(file: LocalFile) {
  const { client, sync } = useAccount();
  const { fileStore } = useServices();
  const readContext = useReadImportContext();
  const [mapping, setMapping] = useState<Partial<ImportMapping>>({});
  const [state, setState] = useState<PreviewState>({ status: 'loading' });

  const loadPreview = useEffectEvent(async (): Promise<PreviewState> => {
    try {
      const sizeBytes = await fileStore.readSize(file.uri);
      if (sizeBytes > MAX_IMPORT_BYTES) return { status: 'failed', failure: FILE_TOO_LARGE };
      const part = await fileStore.createFormPart(file);
      // The sync brings in what another phone has imported, so that those rows are recognised.
      const [preview] = await Promise.all([
        previewImport(client, { part, sizeBytes }, mapping),
        sync.requestSync(),
      ]);
      const context = readContext();
      return { status: 'parsed', preview, context, review: createReview(preview, context) };
    } catch (error) {
      return { status: 'failed', failure: describeImportError(error) };
    }
  });

  useEffect(() => {
    let isCurrent = true;
    void loadPreview().then((result) => isCurrent && setState(result));
    return () => {
      isCurrent = false;
    };
  }, [mapping]);

  useEffect(() => () => void fileStore.removeTemporaryFile(file.uri), [file.uri, fileStore]);

  const requestPreview: RequestPreview = (nextMapping) => {
    setState({ status: 'loading' });
    setMapping({ ...nextMapping });
  };

  return { state, requestPreview, retryPreview: () => requestPreview(mapping) };
}
