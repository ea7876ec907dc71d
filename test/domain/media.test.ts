import { isConvertedToJpeg, validateFileSize, validateFileType } from '@/domain/media/fileRules';
import { formatFileSize, MAX_FILE_BYTES, resolveMime, splitFileName } from '@/domain/media/files';
import { calculateReducedSize, STORED_PHOTO } from '@/domain/media/photos';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [1_572_864, '1.5 MB'],
  [5 * 1024 ** 3, '5 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

it.each([
  ['Lease.PDF', 'Lease', 'pdf'],
  ['Lease v1.2.docx', 'Lease v1.2', 'docx'],
  ['Invoice 12.03.2026', 'Invoice 12.03.2026', ''],
  ['Lease', 'Lease', ''],
])('splits the file name %s', (name, stem, extension) => {
  expect(splitFileName(name)).toEqual({ stem, extension });
});

it.each([undefined, '', 'application/octet-stream'])(
  'reads the type from the name if it is reported as %j',
  (reportedMime) => {
    expect(resolveMime('Lease.PDF', reportedMime)).toBe('application/pdf');
  },
);

it('accepts a file of exactly the limit', () => {
  expect(() => validateFileSize('Deed.pdf', MAX_FILE_BYTES)).not.toThrow();
});

it('refuses a file one byte above the limit', () => {
  expect(() => validateFileSize('Deed.pdf', MAX_FILE_BYTES + 1)).toThrow(
    'Deed.pdf is 20.1 MB. A file can be up to 20 MB.',
  );
});

it('refuses an empty file', () => {
  expect(() => validateFileSize('Deed.pdf', 0)).toThrow('Deed.pdf is empty.');
});

it('refuses a spreadsheet as a receipt', () => {
  const file = { uri: '', name: 'Costs.csv', mime: 'text/csv' };
  expect(() => validateFileType(file, 'receipt')).toThrow('Costs.csv isn’t a photo or a PDF.');
});

it.each([
  ['image/heic', 'document', true],
  ['image/jpeg', 'document', true],
  ['image/png', 'photo', true],
  ['image/png', 'document', false],
  ['application/pdf', 'receipt', false],
] as const)('converts %s added as a %s: %s', (mime, purpose, expected) => {
  expect(isConvertedToJpeg(mime, purpose)).toBe(expected);
});

it('reduces a 12-megapixel photo in proportion', () => {
  expect(calculateReducedSize({ width: 3024, height: 4032 }, STORED_PHOTO.maxPixelCount)).toEqual({
    width: 1732,
    height: 2309,
  });
});

it('leaves a long narrow receipt at its size', () => {
  expect(calculateReducedSize({ width: 600, height: 6000 }, STORED_PHOTO.maxPixelCount)).toBeNull();
});
