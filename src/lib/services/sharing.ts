import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What the receiving app sees. Build name with buildFileName. */
export interface FileDescription {
  name: string;
  mimeType: string;
}

/** Each method puts a named temporary file into the share sheet. */
export interface Sharing {
  /** Text is written as UTF-8. */
  shareContent(content: string | Uint8Array, file: FileDescription): Promise<void>;
  /** Shares a copy of the local file at uri. */
  shareFile(uri: string, file: FileDescription): Promise<void>;
  /** Streams the response to disk, so its size is not limited by memory. */
  shareDownload(url: string, headers: Record<string, string>, file: FileDescription): Promise<void>;
}

async function shareTemporaryFile(
  { name, mimeType }: FileDescription,
  fillFile: (destination: File) => unknown,
): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  const destination = new File(directory, name);
  if (destination.exists) destination.delete();
  await fillFile(destination);
  await shareAsync(destination.uri, { mimeType, dialogTitle: name });
}

export const deviceSharing: Sharing = {
  shareContent: (content, file) =>
    shareTemporaryFile(file, (destination) => {
      destination.create();
      destination.write(content);
    }),
  shareFile: (uri, file) =>
    shareTemporaryFile(file, (destination) => new File(uri).copy(destination)),
  shareDownload: (url, headers, file) =>
    shareTemporaryFile(file, (destination) =>
      File.downloadFileAsync(url, destination, { headers }),
    ),
};
