import type { TextStyle } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { Text, type TextProps } from './Text';

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'], letterSpacing: -0.2 };
const MAX_DISPLAY_LENGTH = 13;

/** An amount or a percentage. It stays on one line and shrinks to fit. */
export function Figure({
  variant = 'bodyStrong',
  style,
  children,
  ...props
}: TextProps & { children: string }) {
  const fittedVariant =
    variant === 'display' && children.length > MAX_DISPLAY_LENGTH ? 'title' : variant;
  return (
    <Text
      variant={fittedVariant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[TABULAR_STYLE, style]}
      {...props}
    >
      {children}
    </Text>
  );
}

/** For a gain or a loss, such as cash flow. */
export function getSignColor(value: number): ColorToken {
  if (value === 0) return 'foreground';
  return value > 0 ? 'positive' : 'negative';
}

/** For a figure that is remarkable only when negative, such as equity. */
export function getDeficitColor(value: number): ColorToken {
  return value < 0 ? 'negative' : 'foreground';
}
