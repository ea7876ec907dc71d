import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/useBackHandler';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TRANSITION_MS = 220;
const PADDING = 16;

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the panel. It fills its parent and rises above the keyboard. */
export function SheetFrame({
  title,
  onClose,
  action,
  children,
}: SheetProps & { action?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, PADDING);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable accessible={false} onPress={() => onClose()} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={PADDING - paddingBottom}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 12 }}
      >
        <Animated.View
          entering={SlideInDown.duration(TRANSITION_MS)}
          exiting={SlideOutDown.duration(TRANSITION_MS)}
          style={{ flexShrink: 1 }}
        >
          <View className="shrink rounded-t-3xl bg-surface" style={{ paddingBottom }}>
            <View className="flex-row items-center gap-2 px-4 pb-3 pt-4">
              <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              {action}
              <IconButton icon={X} variant="neutral" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A sheet over the current screen, shown while it is mounted. It is not a native modal, so on iOS
 * it can close while another sheet, a picker or the share sheet opens.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(onClose);

  return (
    <Portal>
      <SheetFrame title={title} onClose={onClose}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4">
          {children}
        </ScrollView>
      </SheetFrame>
    </Portal>
  );
}
