import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { FormScrollContext } from '@/hooks/forms/useChoiceField';

// Room above the keyboard for the Save button and the focused field's error.
const KEYBOARD_CLEARANCE = 112;
const FOOTER_HEIGHT = 76;

/** Keeps the focused field above the keyboard, and lets a field with an error scroll into view. */
export function FormScroll({ children }: { children: ReactNode }) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const refs = useMemo(() => ({ scrollRef, contentRef }), []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      extraKeyboardSpace={FOOTER_HEIGHT}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4">
        <FormScrollContext value={refs}>{children}</FormScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
