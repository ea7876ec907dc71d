import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const VARIANT_CLASSES = {
  display: 'font-heading text-[32px] leading-[40px]',
  title: 'font-heading text-[24px] leading-[32px]',
  heading: 'font-heading text-[17px] leading-[24px]',
  reading: 'font-regular text-[16px] leading-[26px]',
  message: 'font-regular text-[15px] leading-[22px]',
  body: 'font-regular text-[15px] leading-[20px]',
  bodyMedium: 'font-medium text-[15px] leading-[20px]',
  bodyStrong: 'font-semibold text-[15px] leading-[20px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  captionMedium: 'font-medium text-[13px] leading-[18px]',
  captionStrong: 'font-semibold text-[13px] leading-[18px]',
  label: 'font-medium text-[12px] leading-[16px]',
  small: 'font-medium text-[11px] leading-[14px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export const MAX_FONT_SCALE = 1.6;

export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...props
}: TextProps) {
  const { palette } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      {...props}
    />
  );
}
