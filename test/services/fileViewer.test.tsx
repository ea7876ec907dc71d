import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { deviceFileViewer } from '@/lib/services/fileViewer';
import { deviceSharing } from '@/lib/services/sharing';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ contentUri: 'content://lease' })) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('@/lib/services/sharing', () => ({ deviceSharing: { shareFile: jest.fn() } }));

const FILE = { name: 'Lease.pdf', mimeType: 'application/pdf' };

if (Platform.OS === 'ios') {
  it('opens the share sheet', async () => {
    await deviceFileViewer.openFile('file:///lease', FILE);
    expect(deviceSharing.shareFile).toHaveBeenCalledWith('file:///lease', FILE);
  });
} else {
  it('lets a viewer read a content URI', async () => {
    await deviceFileViewer.openFile('file:///lease', FILE);
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://lease',
      type: 'application/pdf',
      flags: 1,
    });
  });
}
