import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecurringItem } from '../../../api/forecast';
import { ActionButton, AppText, Banner, DetailRow } from '../../../components';
import { useOfflineReason } from '../../../components/query';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  item: RecurringItem;
  currency: string;
  isPending: boolean;
  onToggleDismissal: () => void;
}

export function RecurringItemDetails({
  item,
  currency,
  isPending,
  onToggleDismissal,
}: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const offlineReason = useOfflineReason();
  const dateStyle =
    item.frequency === 'annual' ? 'weekdayDate' : 'weekdayMonthDay';
  return (
    <View style={styles.details}>
      <View>
        <DetailRow
          label={
            item.is_amount_fixed
              ? t('forecast.recurring.details.fixedAmount')
              : t('forecast.recurring.details.typicalAmount')
          }
          value={formatMoney(item.amount, currency, { sign: 'always' })}
        />
        {item.previous_amount !== null && (
          <DetailRow
            label={t('forecast.recurring.details.previousAmount')}
            value={formatMoney(item.previous_amount, currency)}
          />
        )}
        <DetailRow
          label={t('forecast.recurring.details.frequency')}
          value={t(`forecast.recurring.frequency.${item.frequency}`)}
        />
        <DetailRow
          label={t('forecast.recurring.details.nextDate')}
          value={formatDate(item.next_date, dateStyle)}
        />
        <DetailRow
          label={t('forecast.recurring.details.lastDate')}
          value={formatDate(item.last_date, dateStyle)}
        />
        <DetailRow
          label={t('forecast.recurring.details.account')}
          value={item.account_name}
        />
      </View>
      {item.is_on_card && Number(item.amount) < 0 && (
        <Banner
          tone="neutral"
          message={t('forecast.recurring.details.onCard')}
        />
      )}
      <ActionButton
        label={
          item.is_dismissed
            ? t('forecast.recurring.restore')
            : t('forecast.recurring.dismiss')
        }
        variant={item.is_dismissed ? 'primary' : 'secondary'}
        isPending={isPending}
        disabledReason={offlineReason}
        onPress={onToggleDismissal}
      />
      <AppText variant="secondary" color="textSecondary" align="center">
        {item.is_dismissed
          ? t('forecast.recurring.restoreHint')
          : t('forecast.recurring.dismissHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
