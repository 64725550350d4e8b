import {
  Circle,
  DashPathEffect,
  Group,
  Line as StraightLine,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Area, CartesianChart, Line } from 'victory-native';
import { useTheme } from '../../theme';
import type { ChartMarker, ChartScales, ChartSeries, Range } from './types';

interface Props {
  series: readonly ChartSeries[];
  markers: readonly ChartMarker[];
  xRange: Range;
  yRange: Range;
  padding: { top: number; right: number; bottom: number; left: number };
  gridValues?: readonly number[];
  cursorX?: number;
  onScalesChange?: (scales: ChartScales) => void;
}

const Y_KEYS: 'y'[] = ['y'];
const HIDDEN_Y_AXIS = [{ tickCount: 0, lineWidth: 0 }];
const DASH_INTERVALS = [3, 5];
const CURSOR_INTERVALS = [2, 3];
const MARKER_RADIUS = 4;

function renderSeries(
  { id, points, color, isDashed, hasArea }: ChartSeries,
  { xScale, yScale }: ChartScales,
  areaBaseline: number,
) {
  const positions = points.map(({ x, y }) => ({
    x: xScale(x),
    y: yScale(y),
    xValue: x,
    yValue: y,
  }));
  return (
    <Group key={id}>
      {hasArea && (
        <Area
          points={positions}
          y0={areaBaseline}
          color={color}
          opacity={0.13}
        />
      )}
      <Line
        points={positions}
        color={color}
        strokeWidth={2.25}
        strokeCap="round"
        strokeJoin="round"
      >
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Line>
    </Group>
  );
}

/** The canvas shared by LineChart and Sparkline. It fills its parent. */
export function Plot({
  series,
  markers,
  xRange,
  yRange,
  padding,
  gridValues = [],
  cursorX,
  onScalesChange,
}: Props) {
  const { colors } = useTheme();
  const [xMin, xMax] = xRange;
  const [yMin, yMax] = yRange;
  // The series have independent x values, so CartesianChart gets only the corners and supplies the scales.
  const corners = useMemo(
    () => [
      { x: xMin, y: yMin },
      { x: xMax, y: yMax },
    ],
    [xMin, xMax, yMin, yMax],
  );
  const areaBaseline = Math.min(Math.max(0, yMin), yMax);

  // Drawing in renderOutside keeps markers on the boundary from being clipped.
  return (
    <View style={[StyleSheet.absoluteFill, styles.canvas]}>
      <CartesianChart
        data={corners}
        xKey="x"
        yKeys={Y_KEYS}
        yAxis={HIDDEN_Y_AXIS}
        padding={padding}
        onScaleChange={(xScale, yScale) => onScalesChange?.({ xScale, yScale })}
        renderOutside={({ xScale, yScale, chartBounds }) => (
          <Group>
            {gridValues.map(value => (
              <StraightLine
                key={value}
                p1={{ x: chartBounds.left, y: yScale(value) }}
                p2={{ x: chartBounds.right, y: yScale(value) }}
                color={
                  value === 0 && yMin < 0 ? colors.textSecondary : colors.border
                }
                strokeWidth={1}
              />
            ))}
            {series.map(item =>
              renderSeries(item, { xScale, yScale }, yScale(areaBaseline)),
            )}
            {cursorX !== undefined && (
              <StraightLine
                p1={{ x: xScale(cursorX), y: 0 }}
                p2={{ x: xScale(cursorX), y: chartBounds.bottom }}
                color={colors.textSecondary}
                strokeWidth={1}
              >
                <DashPathEffect intervals={CURSOR_INTERVALS} />
              </StraightLine>
            )}
            {markers.map(({ x, y, color }, index) => (
              <Group key={index}>
                <Circle
                  cx={xScale(x)}
                  cy={yScale(y)}
                  r={MARKER_RADIUS + 1.5}
                  color={colors.surface}
                />
                <Circle
                  cx={xScale(x)}
                  cy={yScale(y)}
                  r={MARKER_RADIUS}
                  color={color}
                />
              </Group>
            ))}
          </Group>
        )}
      >
        {() => null}
      </CartesianChart>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
