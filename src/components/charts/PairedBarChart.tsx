import { useMemo } from 'react';
import { BarGroup, CartesianChart, useChartPressState } from 'victory-native';
import { calculateAxisTicks, normalizeToAxis } from '@/domain/charts/axis';
import { usePressedIndex } from '@/hooks/charts/usePressedIndex';
import { useTheme } from '@/hooks/useTheme';
import { ChartFrame, HIDDEN_AXES, PLOT_INSET, UNIT_DOMAIN } from './ChartFrame';

export interface BarPair {
  label: string;
  /** Drawn in the chart colour, as income and equity are. */
  firstCents: number;
  /** Drawn in the accent colour, as expenses and debt are. */
  secondCents: number;
}

interface PairedBarChartProps {
  description: string;
  pairs: BarPair[];
  formatTooltip: (index: number) => string;
}

function buildPlot(pairs: BarPair[]) {
  const yTicksCents = calculateAxisTicks([
    0,
    ...pairs.flatMap((pair) => [pair.firstCents, pair.secondCents]),
  ]);
  const data = pairs.map((pair, x) => ({
    x,
    first: normalizeToAxis(pair.firstCents, yTicksCents),
    second: normalizeToAxis(pair.secondCents, yTicksCents),
  }));
  return { data, yTicksCents };
}

export function PairedBarChart({ description, pairs, formatTooltip }: PairedBarChartProps) {
  const { palette } = useTheme();
  const { state } = useChartPressState({ x: 0, y: { first: 0, second: 0 } });
  const pressedIndex = usePressedIndex(state, pairs.length);

  // CartesianChart ends a press when data changes identity, and a press renders this component.
  const { data, yTicksCents } = useMemo(() => buildPlot(pairs), [pairs]);

  return (
    <ChartFrame
      description={description}
      height={96}
      yTicksCents={yTicksCents}
      xLabels={pairs.map(({ label }) => label)}
      hasBands
      tooltip={pressedIndex === null ? null : formatTooltip(pressedIndex)}
    >
      <CartesianChart
        {...HIDDEN_AXES}
        data={data}
        xKey="x"
        yKeys={['first', 'second']}
        domain={{
          x: [-0.5, pairs.length - 0.5],
          y: UNIT_DOMAIN,
        }}
        padding={{ top: PLOT_INSET, bottom: PLOT_INSET }}
        chartPressState={state}
      >
        {({ points, chartBounds }) => (
          <BarGroup
            chartBounds={chartBounds}
            betweenGroupPadding={0.3}
            withinGroupPadding={0.12}
            roundedCorners={{ topLeft: 3, topRight: 3 }}
          >
            <BarGroup.Bar points={points.first} color={palette.chart} />
            <BarGroup.Bar points={points.second} color={palette.accent} />
          </BarGroup>
        )}
      </CartesianChart>
    </ChartFrame>
  );
}
