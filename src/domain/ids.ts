import { v5 as generateUuidV5 } from 'uuid';

/** Returns the same id on every phone for the same parts, so two phones create one record. */
export function deriveId(...parts: string[]): string {
  return generateUuidV5(`deedbook:${parts.join(':')}`, generateUuidV5.URL);
}
