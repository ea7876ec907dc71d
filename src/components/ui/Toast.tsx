import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CurrentToastContext, ShowToastContext, useShowToast, type Toast } from '@/hooks/useToast';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 92;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function ToastOutlet() {
  const toast = useContext(CurrentToastContext);
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  function runAction(): void {
    showToast(null);
    toast?.action?.onPress();
  }

  // An error is shown at the top, because the keyboard may still be open.
  const position = toast.isError
    ? { top: insets.top + 64 }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        pointerEvents: toast.action ? 'auto' : 'none',
        ...position,
      }}
    >
      <View role="status" className="flex-row items-center gap-3 rounded-[14px] bg-toast px-4">
        <Icon
          icon={toast.isError ? CircleAlert : Check}
          color={toast.isError ? 'summary-negative' : 'on-summary'}
          size={18}
        />
        <Text color="on-summary" className="flex-1 py-3.5">
          {toast.message}
        </Text>
        {toast.action && (
          <Pressable
            role="button"
            onPress={runAction}
            className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
          >
            <Text variant="bodyStrong" color="summary-line">
              {toast.action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
