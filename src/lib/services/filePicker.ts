import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { JPEG_MIME, resolveMime, type LocalFile } from '@/domain/media/files';

/** A picker resolves to temporary copies, or to an empty list if the member cancels. */
export interface FilePicker {
  pickFiles(options: { mimes: string[]; allowsMultiple: boolean }): Promise<LocalFile[]>;
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
  requestPhotoPermission(): Promise<boolean>;
}

export const deviceFilePicker: FilePicker = {
  async pickFiles({ mimes, allowsMultiple }) {
    const { assets } = await getDocumentAsync({ type: mimes, multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mime: resolveMime(name, mimeType),
    }));
  },
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      name: fileName ?? 'Photo',
      mime: mimeType ?? JPEG_MIME,
    }));
  },
  requestPhotoPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
};
