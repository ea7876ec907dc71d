import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBackground } from '@/components/layout/ScreenBackground';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

interface DarkFrameProps {
  title: string;
  actions?: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen frame of the camera and the photo viewer, dark in both colour schemes. */
export function DarkFrame({ title, actions, footer, onClose, children }: DarkFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      <ScreenBackground>
        <View className="min-h-16 flex-row items-center gap-2 px-4">
          <IconButton icon={X} label="Close" onPress={onClose} />
          <Text variant="heading" role="heading" numberOfLines={1} className="flex-1 text-center">
            {title}
          </Text>
          <View className="min-w-11 flex-row gap-2">{actions}</View>
        </View>
        <View className="flex-1 justify-center overflow-hidden">{children}</View>
        <View className="gap-3 px-4 pt-4" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
          {footer}
        </View>
      </ScreenBackground>
    </ThemeProvider>
  );
}
