import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../../api/categories';
import type { Transaction } from '../../../api/editOverlay';
import {
  AmountText,
  AppText,
  Badge,
  CategoryIcon,
  DetailRow,
  RowGroup,
} from '../../../components';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import {
  formatAccountName,
  getTransactionTitle,
  getTransferSide,
} from '../../../utils/transactions';

interface Props {
  transaction: Transaction;
  category: Category | undefined;
}

/** What the bank reported, which the owner cannot change. */
export function TransactionSummary({ transaction, category }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const otherSide = getTransferSide(transaction);
  return (
    <>
      <View style={styles.headline}>
        <CategoryIcon
          category={category}
          isTransfer={transaction.is_transfer}
          size={56}
        />
        <AmountText
          isSigned
          variant="hero"
          align="center"
          amount={transaction.amount}
          currency={transaction.currency}
        />
        <AppText variant="section" align="center" numberOfLines={2}>
          {getTransactionTitle(transaction)}
        </AppText>
        {transaction.pending && (
          <Badge label={t('transactions.status.pending')} />
        )}
      </View>
      <RowGroup>
        <DetailRow
          label={t('transactions.detail.date')}
          value={formatDate(transaction.posted_date, 'date')}
        />
        <DetailRow
          label={t('transactions.detail.account')}
          value={formatAccountName(
            transaction.account_name,
            transaction.account_mask,
          )}
        />
        {otherSide && (
          <DetailRow
            label={t(
              `transactions.detail.transferAccount.${otherSide.direction}`,
            )}
            value={otherSide.account}
          />
        )}
        <DetailRow
          label={t('transactions.detail.description')}
          value={transaction.description}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.xs },
});
