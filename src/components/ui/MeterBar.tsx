import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useTheme } from '../../theme';

interface Props extends Pick<ViewProps, 'style'> {
  /** The filled fraction, clamped to the range 0 to 1. */
  ratio: number;
  color: string;
  /** Null draws no track. */
  trackColor?: string | null;
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
}

const HEIGHT = 6;

export function MeterBar({ ratio, color, trackColor, label, style }: Props) {
  const { colors } = useTheme();
  const percent = ratio > 0 ? Math.min(ratio, 1) * 100 : 0;
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[
        styles.track,
        trackColor !== null && {
          backgroundColor: trackColor ?? colors.surfaceVariant,
        },
        style,
      ]}
    >
      {percent > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${percent}%`, backgroundColor: color },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radius.pill },
  fill: { height: HEIGHT, minWidth: HEIGHT, borderRadius: radius.pill },
});
