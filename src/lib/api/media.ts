import type { AxiosInstance } from 'axios';
import { BINARY_MIME, MAX_FILE_BYTES } from '@/domain/media/files';
import type { Schemas } from './types';

export type MediaUsage = Schemas['MediaUsage'];

const BASE_TIMEOUT_MS = 30_000;
const MIN_BYTES_PER_MS = 16;

/** A request's timeout covers the whole transfer, so it grows with the file. */
function calculateTimeoutMs(sizeBytes: number): number {
  return BASE_TIMEOUT_MS + Math.round(sizeBytes / MIN_BYTES_PER_MS);
}

export interface FileRequest {
  /** From FileStore.createFormPart. It is sent as the field "file". */
  part: Blob;
  sizeBytes: number;
  fields?: Record<string, string>;
  onProgress?: (pct: number) => void;
}

/** Posts one file as multipart form data. */
export async function postFile<Result>(
  client: AxiosInstance,
  path: string,
  { part, sizeBytes, fields = {}, onProgress }: FileRequest,
): Promise<Result> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', part);
  const response = await client.post<Result>(path, body, {
    timeout: calculateTimeoutMs(sizeBytes),
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(100, Math.round(progress * 100))),
  });
  return response.data;
}

export async function postMedia(
  client: AxiosInstance,
  mediaId: string,
  request: FileRequest,
): Promise<void> {
  const stored = await postFile<Schemas['StoredMedia']>(client, '/media', {
    ...request,
    fields: { mediaId },
  });
  if (stored.mediaId !== mediaId)
    throw new Error(`The response does not confirm mediaId=${mediaId}`);
}

export async function fetchMedia(client: AxiosInstance, mediaId: string): Promise<Uint8Array> {
  const { data, headers } = await client.get<ArrayBuffer>(`/media/${mediaId}`, {
    responseType: 'arraybuffer',
    timeout: calculateTimeoutMs(MAX_FILE_BYTES),
  });
  // A captive portal's page must not be kept as the file.
  if (headers['content-type'] !== BINARY_MIME)
    throw new Error(`mediaId=${mediaId} arrived with content-type=${headers['content-type']}`);
  return new Uint8Array(data);
}

export async function fetchMediaUsage(client: AxiosInstance): Promise<MediaUsage> {
  return (await client.get<MediaUsage>('/media/usage')).data;
}
