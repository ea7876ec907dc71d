import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PADDING = 12;

/** Holds a screen's main action, and stays above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - PADDING }}>
      <View
        className="gap-1 border-t border-border bg-surface px-4"
        style={{ paddingTop: PADDING, paddingBottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
