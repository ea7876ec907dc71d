import {
  formatFileSize,
  isPhotoMime,
  MAX_FILE_BYTES,
  PDF_MIME,
  PHOTO_MIMES,
  PNG_MIME,
  type LocalFile,
} from './files';

/** What a file is added as. */
export type FilePurpose = 'document' | 'photo' | 'receipt';

export const ACCEPTED_MIMES: Record<FilePurpose, string[]> = {
  document: ['*/*'],
  photo: PHOTO_MIMES,
  receipt: [...PHOTO_MIMES, PDF_MIME],
};

/** Its message is the sentence that the member reads. */
export class FileRefusedError extends Error {}

export function validateFileType({ name, mime }: LocalFile, purpose: FilePurpose): void {
  if (purpose === 'document' || ACCEPTED_MIMES[purpose].includes(mime)) return;
  throw new FileRefusedError(`${name} isn’t a photo${purpose === 'receipt' ? ' or a PDF' : ''}.`);
}

export function validateFileSize(name: string, sizeBytes: number, maxBytes = MAX_FILE_BYTES): void {
  if (sizeBytes === 0) throw new FileRefusedError(`${name} is empty.`);
  if (sizeBytes > maxBytes) {
    throw new FileRefusedError(
      `${name} is ${formatFileSize(sizeBytes)}. A file can be up to ${formatFileSize(maxBytes)}.`,
    );
  }
}

/** A PNG document stays as it is: JPEG would turn a plan's transparent background black. */
export function isConvertedToJpeg(mime: string, purpose: FilePurpose): boolean {
  return isPhotoMime(mime) && !(purpose === 'document' && mime === PNG_MIME);
}
