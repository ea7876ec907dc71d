import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { REPORT_PHOTO } from '@/domain/media/photos';
import { deviceCamera } from '@/lib/services/camera';
import { deviceFilePicker } from '@/lib/services/filePicker';
import { deviceFileViewer } from '@/lib/services/fileViewer';
import { devicePhotoEncoder } from '@/lib/services/photoEncoder';
import { deviceSharing } from '@/lib/services/sharing';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('@/lib/services/sharing', () => ({ deviceSharing: { shareFile: jest.fn() } }));

it.each([
  ['undetermined', false],
  ['denied', true],
])('reads the camera permission %s as denied: %s', async (status, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ status } as never);
  expect(await deviceCamera.isPermissionDenied()).toBe(expected);
});

it('returns no files when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFilePicker.pickFiles({ mimes: ['*/*'], allowsMultiple: true })).toEqual([]);
});

it('opens a file with the share sheet on iOS and a viewer on Android', async () => {
  await deviceFileViewer.openFile('file:///lease', {
    name: 'Lease.pdf',
    mimeType: 'application/pdf',
  });
  expect(
    Platform.OS === 'ios' ? deviceSharing.shareFile : startActivityAsync,
  ).toHaveBeenCalledTimes(1);
});

describe('the photo encoder', () => {
  function mockImage() {
    const image = {
      width: 4000,
      height: 3000,
      release: jest.fn(),
      saveAsync: jest.fn().mockResolvedValue({ base64: 'AAAA' }),
    };
    const context = {
      renderAsync: async () => image,
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    return { context, image };
  }

  it('reduces a photo to the format’s size', async () => {
    const { context } = mockImage();
    expect(await devicePhotoEncoder.encodeToDataUri('file:///photo', REPORT_PHOTO)).toBe(
      'data:image/jpeg;base64,AAAA',
    );
    expect(context.resize).toHaveBeenCalledWith({ width: 640, height: 480 });
  });

  it('releases the native images when saving fails', async () => {
    const { image } = mockImage();
    image.saveAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(devicePhotoEncoder.encodeToFile('file:///photo', REPORT_PHOTO)).rejects.toThrow();
    expect(image.release).toHaveBeenCalledTimes(2);
  });
});
