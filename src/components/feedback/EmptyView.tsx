import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radius, spacing, useTheme } from '../../theme';
import { useIsNarrow } from '../layout/useIsNarrow';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { TONES, type Tone } from '../ui/tones';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ActionButtonProps;
  /** Secondary actions, below `action`. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  message,
  tone = 'positive',
  action,
  children,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.halo,
          isNarrow && styles.smallHalo,
          { backgroundColor: applyOpacity(colors[foreground], 0.08) },
        ]}
      >
        <View
          style={[
            styles.circle,
            isNarrow && styles.smallCircle,
            { backgroundColor: colors[background] },
          ]}
        >
          <Icon name={icon} size={isNarrow ? 32 : 46} color={foreground} />
        </View>
      </View>
      <AppText role="heading" variant="metric" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
      <View style={styles.bottomSpace} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  halo: {
    alignSelf: 'center',
    marginBottom: spacing.lg,
    padding: 22,
    borderRadius: radius.pill,
  },
  circle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  // A smaller illustration keeps the action above the tab bar on a small phone.
  smallHalo: { marginBottom: spacing.xs, padding: spacing.md },
  smallCircle: { width: 64, height: 64 },
  action: { marginTop: spacing.lg },
  // Takes part of the free space, so that the content sits above the center.
  bottomSpace: { flexGrow: 0.35 },
});
