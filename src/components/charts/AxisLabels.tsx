import { StyleSheet, View } from 'react-native';
import { typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { removeOverlappingTicks } from './axis';
import type { AxisTick, ChartScales } from './types';

interface Props {
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
  scales: ChartScales;
}

const X_LABEL_WIDTH = 96;

/** The font size is fixed, because the plot reserves space from the estimated label widths. */
const LABEL_PROPS = {
  variant: 'axis',
  color: 'textSecondary',
  allowFontScaling: false,
  numberOfLines: 1,
} as const;

export function AxisLabels({
  xTicks,
  yTicks,
  scales: { xScale, yScale },
}: Props) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {yTicks.map(({ value, label }) => (
        <AppText
          key={value}
          {...LABEL_PROPS}
          style={[
            styles.yLabel,
            { top: yScale(value) - typography.axis.lineHeight / 2 },
          ]}
        >
          {label}
        </AppText>
      ))}
      {removeOverlappingTicks(xTicks, xScale).map(({ value, label }) => (
        <AppText
          key={value}
          {...LABEL_PROPS}
          align="center"
          style={[styles.xLabel, { left: xScale(value) - X_LABEL_WIDTH / 2 }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  yLabel: { position: 'absolute', left: 0 },
  xLabel: { position: 'absolute', bottom: 0, width: X_LABEL_WIDTH },
});
