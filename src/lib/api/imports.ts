import type { AxiosInstance } from 'axios';
import { postFile, type FileRequest } from './media';
import type { ImportMapping, ImportPreview } from './types';

/** The server detects each field that mapping omits. */
export function previewImport(
  client: AxiosInstance,
  request: FileRequest,
  mapping: Partial<ImportMapping>,
): Promise<ImportPreview> {
  return postFile(client, '/imports/preview', {
    ...request,
    fields: { mapping: JSON.stringify(mapping) },
  });
}
