import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme, type Gradient } from '../../theme';

interface Props {
  /** Defaults to the header gradient. */
  gradient?: Gradient;
}

/** Fills its parent with a diagonal gradient. Place it before its siblings. */
export function GradientFill({ gradient }: Props) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [start, end] = gradient ?? [colors.headerStart, colors.headerEnd];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: start }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={start} />
            <Stop offset="1" stopColor={end} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
