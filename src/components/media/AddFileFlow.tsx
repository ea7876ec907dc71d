import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { FilePurpose } from '@/domain/media/fileRules';
import { formatFileSize, MAX_FILE_BYTES } from '@/domain/media/files';
import {
  useAddFileFlow,
  type AddFileOptions,
  type DeniedPermission,
} from '@/hooks/media/useAddFileFlow';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { CameraCapture } from './CameraCapture';

const PERMISSION_TEXTS: Record<DeniedPermission, string> = {
  camera:
    'Deedbook isn’t allowed to use the camera. Allow it in your phone’s settings, or choose a file instead.',
  photos:
    'Deedbook isn’t allowed to see your photos. Allow it in your phone’s settings, or choose a file instead.',
};

const FILE_HINTS: Record<FilePurpose, string> = {
  document: `A PDF or any other file, up to ${formatFileSize(MAX_FILE_BYTES)}`,
  photo: 'A picture from your files',
  receipt: `A PDF or a picture, up to ${formatFileSize(MAX_FILE_BYTES)}`,
};

/** Gets files from the camera, the photo library or the file picker. It is open while mounted. */
export function AddFileFlow({ title, ...options }: AddFileOptions & { title: string }) {
  const { openSettings } = useServices();
  const { palette } = useTheme();
  const flow = useAddFileFlow(options);

  if (flow.step === 'camera') {
    return (
      <CameraCapture
        title={title}
        onCapture={flow.addCameraPhoto}
        onError={flow.reportCameraError}
        onClose={flow.closeCamera}
      />
    );
  }
  return (
    <Sheet title={title} onClose={options.onClose}>
      {flow.step === 'importing' ? (
        <View className="h-48 items-center justify-center gap-3">
          <ActivityIndicator size="large" color={palette.primary} />
          <Text color="muted">Saving on this phone…</Text>
        </View>
      ) : (
        <>
          {flow.errorMessages.length > 0 && (
            <Notice tone="negative" icon={CircleAlert} message={flow.errorMessages.join('\n')} />
          )}
          {flow.deniedPermission && (
            <Notice
              tone="accent"
              icon={CameraOff}
              message={PERMISSION_TEXTS[flow.deniedPermission]}
            />
          )}
          <View>
            <ListRow
              icon={Camera}
              title="Take a photo"
              detail="Check it before you keep it"
              onPress={flow.openCamera}
            />
            <ListRow
              icon={Images}
              title="Choose from photos"
              detail="Your phone’s photo library"
              onPress={flow.pickPhotos}
            />
            <ListRow
              icon={FolderOpen}
              title="Choose a file"
              detail={FILE_HINTS[options.purpose]}
              onPress={flow.pickFiles}
            />
          </View>
          {flow.deniedPermission && (
            <Button
              variant="secondary"
              icon={Settings}
              label="Open settings"
              onPress={openSettings}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
