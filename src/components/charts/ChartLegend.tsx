import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

interface Props {
  items: readonly { label: string; color: string }[];
}

export function ChartLegend({ items }: Props) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="secondary" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
