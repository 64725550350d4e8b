import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

interface Props extends ViewProps {
  title?: string;
  /** A control drawn opposite `title`. */
  action?: ReactNode;
  onPress?: () => void;
}

/** The rounded card that holds a screen's content. */
export function Panel({
  title,
  action,
  onPress,
  style,
  children,
  ...viewProps
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.heading}>
          <AppText role="heading" variant="section" style={styles.title}>
            {title}
          </AppText>
          {action && <View style={styles.action}>{action}</View>}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <TapTarget
      {...viewProps}
      onPress={() => onPress()}
      style={[styles.panel, style]}
    >
      {content}
    </TapTarget>
  ) : (
    <View {...viewProps} style={[styles.panel, style]}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the padding instead of making the heading taller.
  action: { maxWidth: '100%', marginVertical: -spacing.sm },
}));
