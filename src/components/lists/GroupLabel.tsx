import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';

/** The small heading above a group of rows. */
export function GroupLabel({ label }: { label: string }) {
  return (
    <AppText
      role="heading"
      variant="secondaryStrong"
      color="textSecondary"
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
