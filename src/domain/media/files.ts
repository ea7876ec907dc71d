const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 ** 2;
const BYTES_PER_GB = 1024 ** 3;

export const MAX_FILE_BYTES = 20 * BYTES_PER_MB;

export const BINARY_MIME = 'application/octet-stream';
export const JPEG_MIME = 'image/jpeg';
export const PDF_MIME = 'application/pdf';
export const PNG_MIME = 'image/png';
export const PHOTO_MIMES = [JPEG_MIME, PNG_MIME, 'image/heic', 'image/heif', 'image/webp'];

/** A file on the phone, as a picker or the camera returns it. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

/** A file in the account's media directory. */
export interface MediaFile {
  mediaId: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** Rounds up, so that a file just above the limit does not read as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MB) return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
  const [unitBytes, unit] = sizeBytes < BYTES_PER_GB ? [BYTES_PER_MB, 'MB'] : [BYTES_PER_GB, 'GB'];
  return `${Math.ceil((sizeBytes * 10) / unitBytes) / 10} ${unit}`;
}

/** extension is in lower case. It is empty for "Lease" and for "Invoice 12.03.2026". */
export function splitFileName(name: string): { stem: string; extension: string } {
  const [, stem = name, extension = ''] = /^(.+)\.(?!\d+$)([a-z0-9]{1,10})$/i.exec(name) ?? [];
  return { stem, extension: extension.toLowerCase() };
}

const MIMES_BY_EXTENSION = new Map([
  ['heic', 'image/heic'],
  ['jpeg', JPEG_MIME],
  ['jpg', JPEG_MIME],
  ['pdf', PDF_MIME],
  ['png', PNG_MIME],
]);

/** Mail and chat apps often report no type, or the generic one, for an attachment. */
export function resolveMime(name: string, reportedMime: string | undefined): string {
  if (reportedMime && reportedMime !== BINARY_MIME) return reportedMime;
  return MIMES_BY_EXTENSION.get(splitFileName(name).extension) ?? BINARY_MIME;
}

export function isPhotoMime(mime: string): boolean {
  return PHOTO_MIMES.includes(mime);
}
