import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { deviceFilePicker } from '@/lib/services/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const ANY_FILES = { mimes: ['*/*'], allowsMultiple: true };

it('returns no files when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFilePicker.pickFiles(ANY_FILES)).toEqual([]);
});

it('returns no photos when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFilePicker.pickPhotos(5)).toEqual([]);
});

it('takes the type from the name if the provider reports none', async () => {
  const asset = { uri: 'file:///copy', name: 'Lease.PDF' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] } as never);
  expect(await deviceFilePicker.pickFiles(ANY_FILES)).toEqual([
    { ...asset, mime: 'application/pdf' },
  ]);
});

it('names a photo that the library returns without a name', async () => {
  const assets = [{ uri: 'file:///copy', fileName: null, mimeType: 'image/heic' }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  expect(await deviceFilePicker.pickPhotos(1)).toEqual([
    { uri: 'file:///copy', name: 'Photo', mime: 'image/heic' },
  ]);
});

it.each([true, false])('reports the answer granted=%s to the photo prompt', async (granted) => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never);
  expect(await deviceFilePicker.requestPhotoPermission()).toBe(granted);
});
