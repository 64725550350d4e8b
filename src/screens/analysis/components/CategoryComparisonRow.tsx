import { StyleSheet, View } from 'react-native';

import type { Comparison, ReportCategory } from '../../../api/reports';
import {
  AppText,
  CategoryIcon,
  FittedText,
  MeterBar,
  TapTarget,
} from '../../../components';
import { applyOpacity, spacing } from '../../../theme';
import { getCategoryAppearance, useFormat } from '../../../utils';
import type { Flow } from '../changeFormat';
import { ChangeText } from './ChangeText';

interface Props {
  category: ReportCategory | null;
  comparison: Comparison;
  flow: Flow;
  currency: string;
  months: { first: string; second: string };
  /** The amount that fills a bar. */
  largestAmount: number;
  onPress: () => void;
}

const ICON_SIZE = 32;
const FIRST_BAR_OPACITY = 0.35;

export function CategoryComparisonRow({
  category,
  comparison,
  flow,
  currency,
  months,
  largestAmount,
  onPress,
}: Props) {
  const { formatDate, formatMoney, getCategoryName } = useFormat();
  const { color } = getCategoryAppearance(category);

  function renderBar(side: 'first' | 'second') {
    const { amount, is_approximate: isApproximate } = comparison[side];
    const isFirst = side === 'first';
    return (
      <View style={styles.line}>
        <View style={styles.month}>
          <FittedText variant="caption" color="textSecondary" align="center">
            {formatDate(months[side], 'shortMonth')}
          </FittedText>
        </View>
        <MeterBar
          ratio={Math.max(Number(amount), 0) / largestAmount}
          color={isFirst ? applyOpacity(color, FIRST_BAR_OPACITY) : color}
          trackColor={null}
          style={styles.bar}
        />
        <View style={styles.amount}>
          <FittedText
            isTabular
            variant="secondary"
            align="right"
            color={isFirst ? 'textSecondary' : 'text'}
          >
            {formatMoney(amount, currency, {
              precision: 'whole',
              isApproximate,
            })}
          </FittedText>
        </View>
      </View>
    );
  }

  return (
    <TapTarget onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <CategoryIcon category={category} size={ICON_SIZE} />
        <View style={styles.heading}>
          <AppText variant="bodyMedium" style={styles.name}>
            {getCategoryName(category)}
          </AppText>
          <ChangeText comparison={comparison} flow={flow} currency={currency} />
        </View>
      </View>
      {renderBar('first')}
      {renderBar('second')}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  month: { width: ICON_SIZE },
  bar: { flex: 1 },
  amount: { width: '30%' },
});
