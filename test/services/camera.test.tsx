import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { deviceCamera, type Shutter } from '@/lib/services/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///photo.jpg' });
    render = () => null;
  },
}));

function renderViewfinder() {
  const props = { ref: createRef<Shutter>(), onReady: jest.fn(), onError: jest.fn() };
  render(<deviceCamera.Viewfinder {...props} isFlashOn={false} />);
  return props;
}

it.each([
  ['undetermined', false],
  ['denied', true],
])('reads the permission %s as denied: %s', async (status, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ status } as never);
  expect(await deviceCamera.isPermissionDenied()).toBe(expected);
});

it.each([true, false])('reports the answer granted=%s to its prompt', async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  expect(await deviceCamera.requestPermission()).toBe(granted);
});

it("resolves to the photo's URI", async () => {
  expect(await renderViewfinder().ref.current!.takePhoto()).toBe('file:///photo.jpg');
});

it('reports a camera that cannot start', () => {
  const { onError } = renderViewfinder();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError');
  expect(onError).toHaveBeenCalled();
});
