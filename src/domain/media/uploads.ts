import type { MediaFile } from './files';

export type UploadRefusal = 'fileMissing' | 'quota' | 'refused' | 'subscription' | 'tooLarge';

export interface Upload extends MediaFile {
  queuedAtMs: number;
  /** A refused upload keeps its file and waits for the member's Retry. */
  refusal: UploadRefusal | null;
}

export const UPLOAD_REFUSAL_TEXTS: Record<UploadRefusal, string> = {
  fileMissing: 'The file is no longer on this phone. Add it again.',
  quota: 'Your account’s storage is full. The file is still on this phone.',
  refused: 'The server didn’t accept this file. It’s still on this phone.',
  subscription: 'Your subscription wasn’t active. The file is still on this phone.',
  tooLarge: 'The server found this file too large. It’s still on this phone.',
};
