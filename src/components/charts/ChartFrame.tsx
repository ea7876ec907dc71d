import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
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

const Y_LABEL_WIDTH = 44;
const TICK_LABEL_WIDTH = 64;
const BAND_LABEL_STYLE: TextStyle = { flex: 1, textAlign: 'center' };

/** Centres an inner label under its value. The first and last stay at the plot's edges. */
function getTickLabelStyle(index: number, labelCount: number): TextStyle | undefined {
  if (index === 0 || index === labelCount - 1) return undefined;
  return {
    position: 'absolute',
    bottom: 0,
    left: `${(index / (labelCount - 1)) * 100}%`,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    textAlign: 'center',
  };
}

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
            <Text {...labelProps} className="text-right" style={{ width: Y_LABEL_WIDTH }}>
              {formatCompactAmount(tick)}
            </Text>
          </View>
        ))}
        <View className="absolute bottom-0 left-0 top-0" style={{ right: Y_LABEL_WIDTH }}>
          {children}
        </View>
      </View>
      <View
        className="flex-row justify-between pt-0.5"
        style={{ marginRight: Y_LABEL_WIDTH + (hasBands ? 0 : PLOT_INSET) }}
      >
        {xLabels.map((label, index) => (
          <Text
            key={index}
            {...labelProps}
            style={hasBands ? BAND_LABEL_STYLE : getTickLabelStyle(index, xLabels.length)}
          >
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
