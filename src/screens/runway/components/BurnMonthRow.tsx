import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BurnMonth } from '../../../api/reports';
import {
  AppText,
  FittedText,
  Icon,
  MeterBar,
  TapTarget,
} from '../../../components';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  burnMonth: BurnMonth;
  currency: string;
  /** The amount that fills the bar. */
  largestMagnitude: number;
  onPress: () => void;
}

export function BurnMonthRow({
  burnMonth,
  currency,
  largestMagnitude,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { amount, is_approximate: isApproximate } = burnMonth.net_burn;
  const isSurplus = Number(amount) < 0;
  const magnitude = Math.abs(Number(amount));
  const amountText = formatMoney(magnitude, currency, {
    precision: 'whole',
    sign: isSurplus ? 'always' : 'never',
    isApproximate,
  });

  return (
    <TapTarget
      aria-label={t(
        isSurplus ? 'runway.burn.surplusLabel' : 'runway.burn.burnLabel',
        {
          month: formatDate(burnMonth.month, 'yearMonth'),
          amount: amountText,
        },
      )}
      onPress={onPress}
      style={styles.row}
      testID="burn-month"
    >
      <AppText variant="secondary" color="textSecondary" style={styles.month}>
        {formatDate(burnMonth.month, 'shortMonth')}
      </AppText>
      <MeterBar
        ratio={magnitude / largestMagnitude}
        color={isSurplus ? palette.green : palette.red}
        style={styles.bar}
      />
      <View style={styles.amount}>
        <FittedText
          isTabular
          variant="bodyStrong"
          align="right"
          color={isSurplus ? 'primary' : 'text'}
        >
          {amountText}
        </FittedText>
      </View>
      <Icon name="chevron-forward" size={14} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  month: { minWidth: 40 },
  bar: { flex: 1, marginRight: spacing.xs },
  amount: { width: '32%' },
});
