import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '../../theme';
import { FittedText } from '../ui/FittedText';
import {
  estimateLabelWidth,
  findNearestValue,
  getRange,
  getRoundTicks,
} from './axis';
import { AxisLabels } from './AxisLabels';
import { Plot } from './Plot';
import type { AxisTick, ChartMarker, ChartScales, ChartSeries } from './types';

interface Props {
  series: readonly ChartSeries[];
  markers?: readonly ChartMarker[];
  /** In order of priority: a label that would overlap an earlier one is dropped. */
  xTicks: readonly AxisTick[];
  formatYLabel: (value: number) => string;
  /** Describes the point under the finger. `x` is the `x` of a point in `series`. */
  formatReadout: (x: number) => string;
  /** The point described before the first touch. */
  initialX?: number;
  /** What screen readers hear instead of the drawing. */
  summary: string;
  includesZero?: boolean;
  height?: number;
  testID?: string;
}

const PAN_THRESHOLD = 8;
/** A no-break space keeps the readout's height at any text size. */
const BLANK_READOUT = '\u00a0';

export function LineChart({
  series,
  markers = [],
  xTicks,
  formatYLabel,
  formatReadout,
  initialX,
  summary,
  includesZero = true,
  height = 170,
  testID,
}: Props) {
  const [scales, setScales] = useState<ChartScales>();
  const [touchedX, setTouchedX] = useState<number>();

  const points = series.flatMap(item => item.points);
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const gridValues = getRoundTicks(
    getRange(includesZero ? [0, ...yValues] : yValues),
  );
  const yTicks = gridValues.map(value => ({
    value,
    label: formatYLabel(value),
  }));
  const yLabelWidth = Math.max(
    ...yTicks.map(tick => estimateLabelWidth(tick.label)),
  );

  const cursorX = [touchedX, initialX].find(
    x => x !== undefined && xValues.includes(x),
  );
  const cursorMarkers = series.flatMap(({ points: seriesPoints, color }) =>
    seriesPoints
      .filter(point => point.x === cursorX)
      .map(point => ({ ...point, color })),
  );

  function moveCursor({ x }: { x: number }) {
    setTouchedX(scales && findNearestValue(xValues, x, scales.xScale));
  }

  // A vertical drag fails the pan, which leaves it to the screen's scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onUpdate(moveCursor),
    Gesture.Tap().withTestId('chart-tap').runOnJS(true).onEnd(moveCursor),
  );

  return (
    <View accessible role="img" aria-label={summary} testID={testID}>
      <FittedText isTabular variant="captionStrong" align="right">
        {cursorX === undefined ? BLANK_READOUT : formatReadout(cursorX)}
      </FittedText>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ height }}>
          <Plot
            series={series}
            markers={[...markers, ...cursorMarkers]}
            xRange={getRange(xValues)}
            yRange={getRange(gridValues)}
            padding={{
              top: spacing.md,
              right: spacing.md,
              bottom: spacing.xl,
              left: yLabelWidth + spacing.sm,
            }}
            gridValues={gridValues}
            cursorX={cursorX}
            onScalesChange={setScales}
          />
          {scales && (
            <AxisLabels xTicks={xTicks} yTicks={yTicks} scales={scales} />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
