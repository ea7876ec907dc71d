import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What the receiving app sees. Build name with buildFileName. */
export interface FileDescription {
  name: string;
  mimeType: string;
}

/** Each share method puts a named temporary file into the share sheet. */
export interface Sharing {
  /** Text is written as UTF-8. */
  shareContent(content: string | Uint8Array, file: FileDescription): Promise<void>;
  /** Shares a copy of the local file at uri. */
  shareFile(uri: string, file: FileDescription): Promise<void>;
  /** Streams the response to disk, so its size is not limited by memory. */
  shareDownload(url: string, headers: Record<string, string>, file: FileDescription): Promise<void>;
  /** Deletes the temporary files of sharing and printing. */
  removeFiles(): void;
}

const SHARED_DIRECTORY = 'shared';
// expo-print writes its files here.
const PRINT_DIRECTORY = 'Print';

async function shareTemporaryFile(
  { name, mimeType }: FileDescription,
  fillFile: (destination: File) => unknown,
): Promise<void> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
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
  removeFiles() {
    for (const name of [SHARED_DIRECTORY, PRINT_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
