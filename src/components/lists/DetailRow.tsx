import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';

interface Props {
  label: string;
  value: string;
}

/** A label and its read-only value, which can be copied. */
export function DetailRow({ label, value }: Props) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText selectable variant="bodyMedium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves below it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
});
