import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Category } from '../../../api/categories';
import { needsReview, type Transaction } from '../../../api/editOverlay';
import { AmountText, Badge, CategoryIcon, ListRow } from '../../../components';
import { CardCell } from '../../../components/lists/CardCell';
import { useFormat } from '../../../utils';
import {
  formatAccountName,
  getTransactionTitle,
  joinDetails,
} from '../../../utils/transactions';

interface Props {
  transaction: Transaction;
  category: Category | undefined;
  isFirst: boolean;
  isLast: boolean;
  onPress: (transactionId: string) => void;
}

/** Returns the one status that the row has room for. */
function getStatus(transaction: Transaction) {
  if (transaction.pending) {
    return 'pending';
  }
  if (transaction.is_transfer) {
    return 'transfer';
  }
  if (needsReview(transaction)) {
    return 'review';
  }
  return transaction.is_one_time ? 'oneTime' : null;
}

function describeTransfer(transaction: Transaction, account: string): string {
  const { transfer_account_name: name, transfer_account_mask: mask } =
    transaction;
  if (name === null) {
    return account;
  }
  const otherAccount = formatAccountName(name, mask);
  return Number(transaction.amount) < 0
    ? `${account} → ${otherAccount}`
    : `${otherAccount} → ${account}`;
}

function Row({ transaction, category, isFirst, isLast, onPress }: Props) {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const { account_name, account_mask, is_transfer: isTransfer } = transaction;
  const account = formatAccountName(account_name, account_mask);
  const status = getStatus(transaction);
  return (
    <CardCell isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="transaction-row"
        title={getTransactionTitle(transaction)}
        subtitle={
          isTransfer
            ? describeTransfer(transaction, account)
            : joinDetails([getCategoryName(category), account])
        }
        numberOfLines={1}
        leading={
          <CategoryIcon category={category} isTransfer={isTransfer} size={40} />
        }
        trailing={
          <View style={styles.trailing}>
            <AmountText
              isSigned
              amount={transaction.amount}
              currency={transaction.currency}
              color={isTransfer ? 'textSecondary' : undefined}
            />
            {status && (
              <Badge
                label={t(`transactions.status.${status}`)}
                tone={status === 'review' ? 'warning' : 'neutral'}
              />
            )}
          </View>
        }
        onPress={() => onPress(transaction.id)}
        style={styles.row}
      />
    </CardCell>
  );
}

/** Compares the transaction by value, since an overlay or a refetch creates equal copies. */
function arePropsEqual(
  { transaction: previousRow, ...previousProps }: Props,
  { transaction: nextRow, ...nextProps }: Props,
): boolean {
  return (
    shallowEqual(previousRow, nextRow) && shallowEqual(previousProps, nextProps)
  );
}

export const TransactionRow = memo(Row, arePropsEqual);

const styles = StyleSheet.create({
  row: { minHeight: 64 },
  trailing: { alignItems: 'flex-end' },
});
