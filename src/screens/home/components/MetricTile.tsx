import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconCircle, Panel, type IconName } from '../../../components';
import { spacing } from '../../../theme';

interface Props {
  icon: IconName;
  color: string;
  label: string;
  caption: string;
  onPress: () => void;
  /** The figure. */
  children: ReactNode;
}

export function MetricTile({
  icon,
  color,
  label,
  caption,
  onPress,
  children,
}: Props) {
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <View style={styles.heading}>
        <IconCircle icon={icon} color={color} size={28} />
        <AppText
          variant="secondaryMedium"
          color="textSecondary"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {children}
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: spacing.md + 2 },
  heading: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  label: { flex: 1 },
});
