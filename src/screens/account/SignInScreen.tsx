import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Introduction } from '@/components/account/Introduction';
import { ScreenBackground } from '@/components/layout/ScreenBackground';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/account/useSignIn';
import type { TokenPair } from '@/lib/api/types';

interface SignInScreenProps {
  isSessionExpired: boolean;
  onSignedIn: (tokens: TokenPair) => void;
}

export function SignInScreen({ isSessionExpired, onSignedIn }: SignInScreenProps) {
  const insets = useSafeAreaInsets();
  const { signIn, isOnline, isSigningIn, errorMessage } = useSignIn(onSignedIn);

  return (
    <ScreenBackground>
      <ScrollView>
        <Introduction />
      </ScrollView>
      <View className="gap-3 px-4 pt-3" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
        {isSessionExpired && (
          <Notice
            tone="accent"
            message="Please sign in again. Changes that haven’t synced are still on this phone."
          />
        )}
        {!isOnline && (
          <Notice icon={CloudOff} message="You’re offline. Connect to the internet to sign in." />
        )}
        {isOnline && errorMessage !== null && (
          <Notice tone="negative" icon={CircleAlert} message={errorMessage} />
        )}
        <Button
          label="Continue with Google"
          isDisabled={!isOnline}
          isLoading={isSigningIn}
          onPress={signIn}
        />
        <Text variant="caption" color="muted" className="text-center">
          Your portfolio is private to your account.
        </Text>
      </View>
    </ScreenBackground>
  );
}
