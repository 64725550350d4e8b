import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Category } from '../../../api/categories';
import { needsReview, type Transaction } from '../../../api/editOverlay';
import {
  AmountText,
  AppText,
  Badge,
  CategoryIcon,
  TapTarget,
  useIsNarrow,
} from '../../../components';
import { CardCell } from '../../../components/lists/CardCell';
import { spacing } from '../../../theme';
import { joinDetails, useFormat } from '../../../utils';
import {
  formatAccountName,
  getTransactionTitle,
  getTransferSide,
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

function useSubtitle(
  transaction: Transaction,
  category: Category | undefined,
): string {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const account = formatAccountName(
    transaction.account_name,
    transaction.account_mask,
  );
  if (!transaction.is_transfer) {
    return joinDetails([getCategoryName(category), account]);
  }
  const otherSide = getTransferSide(transaction);
  return otherSide
    ? t(`transactions.transfer.${otherSide.direction}`, {
        account: otherSide.account,
      })
    : account;
}

function Row({ transaction, category, isFirst, isLast, onPress }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const subtitle = useSubtitle(transaction, category);
  const isTransfer = transaction.is_transfer;
  const status = getStatus(transaction);
  return (
    <CardCell isFirst={isFirst} isLast={isLast}>
      <TapTarget
        testID="transaction-row"
        onPress={() => onPress(transaction.id)}
        style={styles.row}
      >
        {!isNarrow && (
          <CategoryIcon category={category} isTransfer={isTransfer} size={40} />
        )}
        <View style={styles.lines}>
          <View style={[styles.line, styles.wrappingLine]}>
            <AppText
              variant="bodyMedium"
              numberOfLines={isNarrow ? 2 : 1}
              style={styles.title}
            >
              {getTransactionTitle(transaction)}
            </AppText>
            <AmountText
              isSigned
              amount={transaction.amount}
              currency={transaction.currency}
              color={isTransfer ? 'textSecondary' : undefined}
            />
          </View>
          <View style={styles.line}>
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
            {status && (
              <Badge
                label={t(`transactions.status.${status}`)}
                tone={status === 'review' ? 'warning' : 'neutral'}
              />
            )}
          </View>
        </View>
      </TapTarget>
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
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  // An amount that would leave the title less than its basis moves to its own line.
  wrappingLine: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexBasis: 112 },
  subtitle: { flex: 1 },
});
