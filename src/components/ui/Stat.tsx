import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Figure } from './Figure';
import { Text } from './Text';

export function LegendLabel({ label, dotColor }: { label: string; dotColor?: ColorToken }) {
  const { palette } = useTheme();
  return (
    <View className="flex-row items-center gap-1.5">
      {dotColor && (
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[dotColor] }} />
      )}
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

interface StatProps {
  label: string;
  value: string;
  color?: ColorToken;
  dotColor?: ColorToken;
  isEndAligned?: boolean;
}

export function Stat({ label, value, color, dotColor, isEndAligned }: StatProps) {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className={`min-w-[30%] gap-0.5 max-[359px]:min-w-[28%] ${isEndAligned ? 'items-end' : ''}`}
    >
      <LegendLabel label={label} dotColor={dotColor} />
      <Figure color={color} className="max-[359px]:text-[13px]">
        {value}
      </Figure>
    </View>
  );
}

/** Up to three stats. They wrap when long amounts or large text need the room. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap justify-between gap-2">{children}</View>;
}

interface ValueRowProps extends Pick<StatProps, 'label' | 'value' | 'color'> {
  isTotal?: boolean;
}

/** A line of a statement, for use in a ListCard. */
export function ValueRow({ label, value, color, isTotal }: ValueRowProps) {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-h-12 flex-row items-center justify-between gap-3 py-3"
    >
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'foreground' : 'muted'}
        className="flex-1"
      >
        {label}
      </Text>
      <Figure color={color}>{value}</Figure>
    </View>
  );
}
