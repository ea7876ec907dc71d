import { Portal } from '@gorhom/portal';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useServices } from '@/hooks/useServices';
import type { Shutter } from '@/lib/services/camera';
import { DarkFrame } from './DarkFrame';

interface CameraCaptureProps {
  title: string;
  onCapture: (uri: string) => void;
  onError: () => void;
  onClose: () => void;
}

function ShutterButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={onPress}
      className={`h-[76px] w-[76px] rounded-full border-4 border-foreground p-1 active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <View className="flex-1 rounded-full bg-foreground" />
    </Pressable>
  );
}

/** The viewfinder, then the photo with Retake and Use photo. */
export function CameraCapture({ title, onCapture, onError, onClose }: CameraCaptureProps) {
  const { camera } = useServices();
  const shutterRef = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [photoUri, setPhotoUri] = useState<string>();
  useBackHandler(onClose);

  async function takePhoto(): Promise<void> {
    setIsReady(false);
    await shutterRef.current?.takePhoto().then(setPhotoUri, onError);
    setIsReady(true);
  }

  const flashButton = (
    <IconButton
      icon={isFlashOn ? Zap : ZapOff}
      label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
      variant={isFlashOn ? 'primary' : 'surface'}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );
  const footer = (
    <View className="min-h-24 flex-row items-center justify-center gap-3">
      {photoUri ? (
        <>
          <Button
            variant="secondary"
            icon={RotateCcw}
            label="Retake"
            onPress={() => setPhotoUri(undefined)}
            className="flex-1"
          />
          <Button
            icon={Check}
            label="Use photo"
            onPress={() => onCapture(photoUri)}
            className="flex-1"
          />
        </>
      ) : (
        <ShutterButton isDisabled={!isReady} onPress={takePhoto} />
      )}
    </View>
  );

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} className="absolute inset-0">
        <DarkFrame
          title={title}
          actions={!photoUri && flashButton}
          footer={footer}
          onClose={onClose}
        >
          <View className="aspect-[3/4] w-full">
            <camera.Viewfinder
              ref={shutterRef}
              isFlashOn={isFlashOn}
              onReady={() => setIsReady(true)}
              onError={onError}
            />
          </View>
          {photoUri ? (
            <View className="absolute inset-0 bg-background">
              <Image
                source={{ uri: photoUri }}
                accessibilityLabel="Your photo"
                contentFit="contain"
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
              />
            </View>
          ) : null}
        </DarkFrame>
      </View>
    </Portal>
  );
}
