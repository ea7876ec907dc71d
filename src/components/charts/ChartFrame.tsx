import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatCompactAmount } from '@/domain/money/formatMoney';

/** Half of a label's line height, so that each grid line meets its value on the canvas. */
export const PLOT_INSET = 7;

/** Charts plot normalised values, because victory-native widens any other y domain to round numbers. */
export const UNIT_DOMAIN: [number, number] = [0, 1];

/** Turns off victory-native's own axes; ChartFrame draws them as text in the app's font. */
export const HIDDEN_AXES = {
  xAxis: { lineWidth: 0, tickCount: 0, labelOffset: 0 },
  yAxis: [{ lineWidth: 0, tickCount: 0, labelOffset: 0 }],
};

interface ChartFrameProps {
  /** The chart's text alternative. */
  description: string;
  height: number;
  yTicksCents: number[];
  xLabels: string[];
  /** Centres each x label under an equal share of the width, as bars need. */
  hasBands?: boolean;
  isOnSummary?: boolean;
  tooltip: string | null;
  children: ReactNode;
}

export function ChartFrame({
  description,
  height,
  yTicksCents,
  xLabels,
  hasBands,
  isOnSummary,
  tooltip,
  children,
}: ChartFrameProps) {
  const labelProps = {
    variant: 'small',
    color: isOnSummary ? 'summary-muted' : 'muted',
    allowFontScaling: false,
    numberOfLines: 1,
  } as const;
  return (
    <View accessible role="img" aria-label={description}>
      <View className="flex-col-reverse justify-between" style={{ height }}>
        {yTicksCents.map((tick) => (
          <View key={tick} className="flex-row items-center">
            <View className={`h-px flex-1 ${isOnSummary ? 'bg-summary-inset' : 'bg-border'}`} />
            <Text {...labelProps} className="w-11 text-right">
              {formatCompactAmount(tick)}
            </Text>
          </View>
        ))}
        <View className="absolute bottom-0 left-0 right-11 top-0">{children}</View>
      </View>
      <View className="mr-11 flex-row justify-between pt-0.5">
        {xLabels.map((label, index) => (
          <Text key={index} {...labelProps} className={hasBands ? 'flex-1 text-center' : ''}>
            {label}
          </Text>
        ))}
      </View>
      {tooltip !== null && (
        <View className="pointer-events-none absolute -top-3 self-center rounded-lg bg-toast px-2.5 py-1.5">
          <Text variant="label" color="on-summary" className="text-center">
            {tooltip}
          </Text>
        </View>
      )}
    </View>
  );
}
