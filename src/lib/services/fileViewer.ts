import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { deviceSharing, type FileDescription } from './sharing';

export interface FileViewer {
  /** Hands the local file to an app that can show it. Rejects if there is none. */
  openFile(uri: string, file: FileDescription): Promise<void>;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const deviceFileViewer: FileViewer = {
  async openFile(uri, file) {
    // The iOS share sheet lists viewers. Android's lists only apps that send or store a file.
    if (Platform.OS === 'ios') return deviceSharing.shareFile(uri, file);
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
