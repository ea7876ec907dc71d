// A character takes up to 4 bytes, and file systems allow 255 bytes for a name.
const MAX_STEM_LENGTH = 60;

/** Returns a name that every file system accepts. title can hold any text that a member typed. */
export function buildFileName(title: string, extension: string): string {
  const stem = title.replace(/[\\/]/g, '-').replace(/[\u0000-\u0020:*?"<>|#%.[\]{}^`]+/g, ' ');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'Deedbook';
  return extension ? `${shortStem}.${extension}` : shortStem;
}
