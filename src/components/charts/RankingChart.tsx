import { View } from 'react-native';
import { Figure, getDeficitColor } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface RankingBar {
  key: string;
  label: string;
  value: number;
  formattedValue: string;
  /** Defaults to the chart's color. */
  color?: ColorToken;
}

/** Labelled horizontal bars on one scale. A negative bar extends left from zero. */
export function RankingChart({
  bars,
  color = 'chart',
}: {
  bars: RankingBar[];
  color?: ColorToken;
}) {
  const { palette } = useTheme();
  const lowest = Math.min(0, ...bars.map(({ value }) => value));
  const span = Math.max(0, ...bars.map(({ value }) => value)) - lowest || 1;

  return bars.map(({ key, label, value, formattedValue, color: barColor = color }) => (
    <View key={key} accessible aria-label={`${label}: ${formattedValue}`} className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="captionMedium" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        <Figure variant="captionStrong" color={getDeficitColor(value)}>
          {formattedValue}
        </Figure>
      </View>
      <View className="h-2.5 rounded-full bg-inset">
        <View
          className="h-full rounded-full"
          style={{
            backgroundColor: palette[value < 0 ? 'negative' : barColor],
            left: `${((Math.min(0, value) - lowest) / span) * 100}%`,
            width: `${(Math.abs(value) / span) * 100}%`,
          }}
        />
      </View>
    </View>
  ));
}
