import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing, useTheme } from '../../theme';
import { RowGroup } from '../lists/RowGroup';

const PULSE_DURATION_MS = 800;

/** Wraps a loading layout: it pulses, and screen readers hear one "Loading". */
export function Skeleton({
  children,
  style,
}: Pick<ViewProps, 'style'> & { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface BlockProps extends Pick<ViewProps, 'style'> {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
  isOnHeader?: boolean;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  isRound = false,
  isOnHeader = false,
  style,
}: BlockProps) {
  const { colors } = useTheme();
  const backgroundColor = isOnHeader ? colors.headerControl : colors.skeleton;
  const borderRadius = isRound ? radius.pill : radius.sm;
  return (
    <View style={[{ width, height, borderRadius, backgroundColor }, style]} />
  );
}

/** A card of `count` blocks in the shape of list rows. */
export function SkeletonRows({ count }: { count: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock isRound width={40} height={40} />
          <View style={styles.labels}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" height={10} />
          </View>
          <SkeletonBlock width={64} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: spacing.sm },
});
