import { useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { FormScrollContext, type FormScrollRefs } from '@/hooks/forms/useChoiceField';

const FOOTER_HEIGHT = 76;
// Space under the focused field for its error.
const ERROR_HEIGHT = 36;

/** Lets a field with an error scroll into view. */
function FormContent({
  scrollRef,
  contentRef,
  children,
}: FormScrollRefs & { children: ReactNode }) {
  const refs = useMemo(() => ({ scrollRef, contentRef }), [contentRef, scrollRef]);
  return (
    <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4">
      <FormScrollContext value={refs}>{children}</FormScrollContext>
    </View>
  );
}

/** For a full screen, which the keyboard covers. Keeps the focused field above the footer. */
export function FormScroll({ children }: { children: ReactNode }) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={FOOTER_HEIGHT + ERROR_HEIGHT}
      extraKeyboardSpace={FOOTER_HEIGHT}
      keyboardShouldPersistTaps="handled"
    >
      <FormContent scrollRef={scrollRef} contentRef={contentRef}>
        {children}
      </FormContent>
    </KeyboardAwareScrollView>
  );
}

/** For a sheet, which rises above the keyboard and may shrink. Keeps the focused field in view. */
export function SheetFormScroll({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top + height + ERROR_HEIGHT - layout.height),
          animated: false,
        }),
    );
  }

  return (
    <ScrollView ref={scrollRef} onLayout={revealFocusedInput} keyboardShouldPersistTaps="handled">
      <FormContent scrollRef={scrollRef} contentRef={contentRef}>
        {children}
      </FormContent>
    </ScrollView>
  );
}
