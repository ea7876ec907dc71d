import { Circle, DashPathEffect } from '@shopify/react-native-skia';
import { Fragment, useMemo } from 'react';
import { Area, AreaRange, CartesianChart, Line, useChartPressState } from 'victory-native';
import type { ColorToken } from '@/constants/theme';
import { calculateAxisTicks, normalizeToAxis, spaceEvenly } from '@/domain/charts/axis';
import { usePressedIndex } from '@/hooks/charts/usePressedIndex';
import { useTheme } from '@/hooks/useTheme';
import { ChartFrame, HIDDEN_AXES, PLOT_INSET, UNIT_DOMAIN } from './ChartFrame';

const SERIES_KEYS = ['first', 'second', 'third'] as const;

const FILL_OPACITY = 0.16;

export interface LineSeries {
  valuesCents: number[];
  color: ColorToken;
  /** 'area' fills down to the x axis, and 'range' fills to the next series. */
  style: 'area' | 'range' | 'line' | 'dashed';
}

interface LineChartProps {
  description: string;
  /** At least two ascending values. */
  xValues: number[];
  /** One to three series, each with a value per x until it ends. The first carries the marker. */
  series: LineSeries[];
  formatXLabel: (x: number) => string;
  formatTooltip: (index: number) => string;
  xLabelCount?: number;
  /** The marked point while no finger is on the chart. Defaults to the last. */
  markerIndex?: number;
  /** Extends the y axis to 0. */
  includesZero?: boolean;
  height?: number;
  isOnSummary?: boolean;
}

function buildPlot({
  xValues,
  series,
  includesZero,
}: Pick<LineChartProps, 'xValues' | 'series' | 'includesZero'>) {
  const plottedCents = series.flatMap(({ valuesCents }) => valuesCents);
  const yTicksCents = calculateAxisTicks(includesZero ? [0, ...plottedCents] : plottedCents);
  const data = xValues.map((x, index) => {
    const [first, second = first, third = first] = series.map(({ valuesCents }) =>
      index < valuesCents.length ? normalizeToAxis(valuesCents[index], yTicksCents) : null,
    );
    return { x, first, second, third };
  });
  return { data, yTicksCents };
}

export function LineChart({
  xValues,
  series,
  formatXLabel,
  formatTooltip,
  xLabelCount = 5,
  markerIndex = xValues.length - 1,
  includesZero,
  height = 120,
  ...frameProps
}: LineChartProps) {
  const { palette } = useTheme();
  const { state } = useChartPressState({ x: 0, y: { first: 0, second: 0, third: 0 } });
  const pressedIndex = usePressedIndex(state, xValues.length);

  const lastIndex = xValues.length - 1;
  // CartesianChart ends a press when data changes identity, and a press renders this component.
  const { data, yTicksCents } = useMemo(
    () => buildPlot({ xValues, series, includesZero }),
    [includesZero, series, xValues],
  );

  return (
    <ChartFrame
      {...frameProps}
      height={height}
      yTicksCents={yTicksCents}
      xLabels={spaceEvenly(xValues[0], xValues[lastIndex], xLabelCount).map(formatXLabel)}
      tooltip={pressedIndex === null ? null : formatTooltip(pressedIndex)}
    >
      <CartesianChart
        {...HIDDEN_AXES}
        data={data}
        xKey="x"
        yKeys={[...SERIES_KEYS]}
        domain={{ y: UNIT_DOMAIN }}
        padding={{ top: PLOT_INSET, bottom: PLOT_INSET, right: PLOT_INSET }}
        chartPressState={state}
        renderOutside={({ points, chartBounds }) => {
          const marker = points.first.at(pressedIndex ?? markerIndex);
          return (
            <>
              {series.map(({ color, style }, index) => (
                <Fragment key={index}>
                  {style === 'area' && (
                    <Area
                      points={points[SERIES_KEYS[index]]}
                      y0={chartBounds.bottom}
                      color={palette[color]}
                      opacity={FILL_OPACITY}
                    />
                  )}
                  {style === 'range' && (
                    <AreaRange
                      upperPoints={points[SERIES_KEYS[index]]}
                      lowerPoints={points[SERIES_KEYS[index + 1]]}
                      color={palette[color]}
                      opacity={FILL_OPACITY}
                    />
                  )}
                  <Line
                    points={points[SERIES_KEYS[index]]}
                    color={palette[color]}
                    strokeWidth={style === 'dashed' ? 1.5 : 2.5}
                    strokeJoin="round"
                  >
                    {style === 'dashed' && <DashPathEffect intervals={[4, 4]} />}
                  </Line>
                </Fragment>
              ))}
              {marker && (
                <Circle cx={marker.x} cy={marker.y ?? 0} r={4} color={palette[series[0].color]} />
              )}
            </>
          );
        }}
      >
        {/* Children are clipped to the plot, which would cut a line that lies on its edge. */}
        {() => null}
      </CartesianChart>
    </ChartFrame>
  );
}
