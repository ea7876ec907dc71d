import { View } from 'react-native';
import { Logo } from '@/components/artwork/Logo';
import { ScreenBackground } from '@/components/layout/ScreenBackground';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Text } from '@/components/ui/Text';

/** Shown from sign-in or launch until the profile is known. */
export function LaunchScreen() {
  return (
    <ScreenBackground>
      <View className="px-4">
        <View className="min-h-16 flex-row items-center gap-3">
          <Logo size={36} />
          <Text variant="title">Deedbook</Text>
        </View>
        <FirstLoad heights={[230, 120, 170]} />
      </View>
    </ScreenBackground>
  );
}
