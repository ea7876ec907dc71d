import {
  isConvertedToJpeg,
  validateFileSize,
  validateFileType,
  type FilePurpose,
} from '@/domain/media/fileRules';
import { JPEG_MIME, splitFileName, type LocalFile, type MediaFile } from '@/domain/media/files';
import { STORED_PHOTO } from '@/domain/media/photos';
import { useAccount } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';

/** The returned function checks a temporary file and moves it into the account's media directory. */
export function useImportFile(purpose: FilePurpose): (source: LocalFile) => Promise<MediaFile> {
  const { media } = useAccount();
  const { fileStore, generateId, photoEncoder } = useServices();

  async function convertPhoto({ uri, name }: LocalFile): Promise<LocalFile> {
    return {
      uri: await photoEncoder.encodeToFile(uri, STORED_PHOTO),
      name: `${splitFileName(name).stem}.jpg`,
      mime: JPEG_MIME,
    };
  }

  return async (source) => {
    validateFileType(source, purpose);
    const { uri, name, mime } = isConvertedToJpeg(source.mime, purpose)
      ? await convertPhoto(source)
      : source;
    const sizeBytes = await fileStore.readSize(uri);
    validateFileSize(name, sizeBytes);

    const mediaId = generateId();
    await media.importFile(uri, mediaId);
    // A copy that cannot be removed is left for the system to clear.
    await Promise.allSettled(
      [source.uri, uri].map((copyUri) => fileStore.removeTemporaryFile(copyUri)),
    );
    return { mediaId, name, mime, sizeBytes };
  };
}
