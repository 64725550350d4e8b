import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MeterBar } from '../../../components';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  percent: string;
  creditLimit: string;
  currency: string;
}

const ELEVATED_PERCENT = 30;
const HIGH_PERCENT = 80;

function getMeterColor(percent: number): string {
  if (percent >= HIGH_PERCENT) {
    return palette.red;
  }
  return percent >= ELEVATED_PERCENT ? palette.amber : palette.green;
}

export function UtilizationMeter({ percent, creditLimit, currency }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">
          {t('creditCards.used', { percent: formatNumber(percent) })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('creditCards.limit', {
            amount: formatMoney(creditLimit, currency, { precision: 'whole' }),
          })}
        </AppText>
      </View>
      <MeterBar
        ratio={Number(percent) / 100}
        color={getMeterColor(Number(percent))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
