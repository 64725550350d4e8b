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
      <AppText
        selectable
        variant="bodyMedium"
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1 },
});
