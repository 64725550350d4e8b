import { View } from 'react-native';
import { getRange } from './axis';
import { Plot } from './Plot';
import type { ChartMarker, ChartSeries } from './types';

interface Props {
  series: readonly ChartSeries[];
  markers?: readonly ChartMarker[];
  width: number;
  height: number;
}

const PADDING = { top: 6, right: 6, bottom: 6, left: 6 };

/** A decorative line chart without axes or touch handling. */
export function Sparkline({ series, markers = [], width, height }: Props) {
  const points = series.flatMap(item => item.points);
  return (
    <View aria-hidden style={{ width, height }}>
      <Plot
        series={series}
        markers={markers}
        xRange={getRange(points.map(point => point.x))}
        yRange={getRange([0, ...points.map(point => point.y)])}
        padding={PADDING}
      />
    </View>
  );
}
