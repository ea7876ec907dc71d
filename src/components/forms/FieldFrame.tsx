import { Children, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';

// Below this width, in points at the default text size, a nine-digit amount needs the full row.
const MIN_TWO_COLUMN_WIDTH = 360;

interface FieldFrameProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, ref, children }: FieldFrameProps) {
  const message = errorMessage ?? hint;
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      {label ? (
        <Text aria-hidden variant="captionMedium" color="muted" numberOfLines={1}>
          {label}
        </Text>
      ) : null}
      {children}
      {message ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'negative' : 'muted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

export function getInputBoxClass(errorMessage: string | undefined, isFocused = false): string {
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  return `min-h-12 flex-row items-center gap-1 rounded-xl border bg-surface px-3 ${errorMessage ? 'border-negative' : validBorderClass}`;
}

/** Two fields side by side, or stacked on a narrow phone and at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={isStacked ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
