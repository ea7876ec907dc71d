import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export interface Shutter {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isFlashOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Reads the permission without prompting. */
  isPermissionDenied(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, isFlashOn, onReady, onError }: ViewfinderProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('CameraView is not mounted');
      return (await viewRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      flash={isFlashOn ? 'on' : 'off'}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = {
  isPermissionDenied: async () =>
    (await ExpoCamera.getCameraPermissionsAsync()).status === 'denied',
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
