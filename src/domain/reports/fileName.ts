// A character takes up to 4 bytes, and file systems allow 255 bytes for a name.
const MAX_STEM_LENGTH = 60;

/** Returns text without path separators, dots or reserved characters. The result can be empty. */
export function buildFileStem(text: string, maxLength: number): string {
  const stem = text.replace(/[\\/]/g, '-').replace(/[\u0000-\u0020:*?"<>|#%.[\]{}^`]+/g, ' ');
  return [...stem].slice(0, maxLength).join('').trim();
}

/** Returns a name that every file system accepts. title can hold any text that a member typed. */
export function buildFileName(title: string, extension: string): string {
  const stem = buildFileStem(title, MAX_STEM_LENGTH) || 'Deedbook';
  return extension ? `${stem}.${extension}` : stem;
}
