import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { sumBy } from '@/domain/arrays';
import { useTheme } from '@/hooks/useTheme';

const SIZE = 128;
const THICKNESS = 16;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: THICKNESS, fill: 'none' };

export interface DonutSlice {
  label: string;
  /** At least 0. */
  value: number;
  formattedValue: string;
  color: ColorToken;
}

interface DonutChartProps {
  slices: DonutSlice[];
  centerValue: string;
  centerLabel: string;
}

const sumSlices = (slices: DonutSlice[]): number => sumBy(slices, ({ value }) => value);

/** Parts of a whole. The legend gives each value, and is the chart's text alternative. */
export function DonutChart({ slices, centerValue, centerLabel }: DonutChartProps) {
  const { palette } = useTheme();
  const total = sumSlices(slices) || 1;

  return (
    <View className="flex-row flex-wrap items-center justify-around gap-4">
      <View>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={palette.inset} />
          {slices.map(({ label, value, color }, index) => {
            const startDegrees = (sumSlices(slices.slice(0, index)) / total) * 360 - 90;
            return (
              value > 0 && (
                <Circle
                  key={label}
                  {...RING_PROPS}
                  stroke={palette[color]}
                  strokeDasharray={[(value / total) * CIRCUMFERENCE, CIRCUMFERENCE]}
                  transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}
                />
              )
            );
          })}
        </Svg>
        <View accessible className="absolute inset-5 items-center justify-center">
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false}>
            {centerValue}
          </Text>
          <Text variant="small" color="muted" allowFontScaling={false} className="text-center">
            {centerLabel}
          </Text>
        </View>
      </View>
      <View className="gap-2">
        {slices.map(({ label, formattedValue, color }) => (
          <Stat key={label} label={label} value={formattedValue} dotColor={color} />
        ))}
      </View>
    </View>
  );
}
