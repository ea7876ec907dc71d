import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { COMPOSER_PADDING } from './Composer';

interface OnlineScreenProps {
  title: string;
  offlineMessage: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that queues no writes, so the sync banner's promise would be wrong on it. */
export function OnlineScreen({ offlineMessage, children, ...props }: OnlineScreenProps) {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  return (
    <Screen {...props} hasStatusBanner={false}>
      {!isOnline && (
        <View className="px-4 pb-3">
          <Notice icon={CloudOff} message={`You’re offline. ${offlineMessage}`} />
        </View>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(0, COMPOSER_PADDING - insets.bottom)}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}
