import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What the receiving app sees. Build name with buildFileName. */
export interface FileDescription {
  name: string;
  mimeType: string;
}

export interface StreamedFile<Result> {
  /** What writeContent resolved to. */
  result: Result;
  shareFile: () => Promise<void>;
}

/** Each share method puts a named temporary file into the share sheet. */
export interface Sharing {
  /** Text is written as UTF-8. */
  shareContent(content: string | Uint8Array, file: FileDescription): Promise<void>;
  /** Shares a copy of the local file at uri. */
  shareFile(uri: string, file: FileDescription): Promise<void>;
  /** Streams the response to disk, so its size is not limited by memory. */
  shareDownload(url: string, headers: Record<string, string>, file: FileDescription): Promise<void>;
  /** Appends each chunk to a temporary file, which is deleted if writeContent rejects. */
  streamToFile<Result>(
    writeContent: (writeChunk: (chunk: Uint8Array) => void) => Promise<Result>,
    file: FileDescription,
  ): Promise<StreamedFile<Result>>;
  /** Deletes the temporary files of sharing and printing. */
  removeFiles(): void;
}

const SHARED_DIRECTORY = 'shared';
// expo-print writes its files here.
const PRINT_DIRECTORY = 'Print';

/** Returns a file that does not exist yet, in a directory that does. */
function prepareDestination(name: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
  directory.create({ idempotent: true });
  const destination = new File(directory, name);
  if (destination.exists) destination.delete();
  return destination;
}

function openShareSheet({ uri }: File, { name, mimeType }: FileDescription): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}

export const deviceSharing: Sharing = {
  async shareContent(content, file) {
    const destination = prepareDestination(file.name);
    destination.create();
    destination.write(content);
    await openShareSheet(destination, file);
  },
  async shareFile(uri, file) {
    const destination = prepareDestination(file.name);
    await new File(uri).copy(destination);
    await openShareSheet(destination, file);
  },
  async shareDownload(url, headers, file) {
    const destination = prepareDestination(file.name);
    await File.downloadFileAsync(url, destination, { headers });
    await openShareSheet(destination, file);
  },
  async streamToFile(writeContent, file) {
    const destination = prepareDestination(file.name);
    destination.create();
    const handle = destination.open();
    try {
      const result = await writeContent((chunk) => handle.writeBytes(chunk));
      return { result, shareFile: () => openShareSheet(destination, file) };
    } catch (error) {
      destination.delete();
      throw error;
    } finally {
      handle.close();
    }
  },
  removeFiles() {
    for (const name of [SHARED_DIRECTORY, PRINT_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
