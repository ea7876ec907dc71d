import { ImageManipulator } from 'expo-image-manipulator';
import { REPORT_PHOTO } from '@/domain/media/photos';
import { devicePhotoEncoder } from '@/lib/services/photoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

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
  await devicePhotoEncoder.encodeToDataUri('file:///photo', REPORT_PHOTO);
  expect(context.resize).toHaveBeenCalledWith({ width: 640, height: 480 });
});

it('resolves to a JPEG data URI', async () => {
  mockImage();
  expect(await devicePhotoEncoder.encodeToDataUri('file:///photo', REPORT_PHOTO)).toBe(
    'data:image/jpeg;base64,AAAA',
  );
});

it('releases the native images when saving fails', async () => {
  const { image } = mockImage();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));
  await expect(devicePhotoEncoder.encodeToFile('file:///photo', REPORT_PHOTO)).rejects.toThrow();
  expect(image.release).toHaveBeenCalledTimes(2);
});
