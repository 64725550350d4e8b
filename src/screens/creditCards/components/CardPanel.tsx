import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CreditCard } from '../../../api/creditCards';
import type { TransactionFilters } from '../../../app/navigation/types';
import { AppText, Icon, Panel, TapTarget } from '../../../components';
import { useOpenTransactions } from '../../../components/reports';
import { sizes, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { CardFace } from './CardFace';
import { UtilizationMeter } from './UtilizationMeter';

interface CardFigureRowProps {
  label: string;
  value: string;
  onPress?: () => void;
}

function CardFigureRow({ label, value, onPress }: CardFigureRowProps) {
  const content = (
    <>
      <AppText variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText isTabular variant="bodyStrong">
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <TapTarget onPress={onPress} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={16} />
      </View>
    </TapTarget>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function CardPanel({
  card,
  index,
}: {
  card: CreditCard;
  index: number;
}) {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormat();
  const openTransactions = useOpenTransactions();
  const cycleFilters: TransactionFilters = {
    account: card.account_id,
    flow: 'spend',
    start_date: card.cycle_start_date,
  };

  return (
    <Panel style={styles.panel}>
      <CardFace
        card={card}
        index={index}
        onPress={() => openTransactions({ account: card.account_id })}
      />
      <View style={styles.details}>
        {card.utilization_percent !== null && card.credit_limit !== null && (
          <UtilizationMeter
            percent={card.utilization_percent}
            creditLimit={card.credit_limit}
            currency={card.currency}
          />
        )}
        <CardFigureRow
          label={t(`creditCards.spend.${card.cycle_basis}`, {
            date: formatShortDate(card.cycle_start_date),
          })}
          value={formatMoney(card.cycle_spend, card.currency)}
          onPress={() => openTransactions(cycleFilters)}
        />
        {Number(card.pending_spend) !== 0 && (
          <CardFigureRow
            label={t('creditCards.pending')}
            value={formatMoney(card.pending_spend, card.currency)}
            onPress={() => openTransactions({ ...cycleFilters, pending: true })}
          />
        )}
        {card.payment_due_date !== null && (
          <CardFigureRow
            label={t('creditCards.paymentDue')}
            value={formatShortDate(card.payment_due_date)}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1, paddingVertical: spacing.sm },
  chevron: { marginHorizontal: -spacing.xs },
});
