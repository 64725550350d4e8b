import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Category } from '../../../api/categories';
import type { Transaction } from '../../../api/editOverlay';
import {
  AmountText,
  AppText,
  CategoryIcon,
  IconButton,
} from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails, useFormat } from '../../../utils';
import {
  formatAccountName,
  getTransactionTitle,
} from '../../../utils/transactions';
import { SuggestionBox } from './SuggestionBox';

/** Below this window height the full card would push the buttons off the screen. */
const MIN_FULL_CARD_WINDOW_HEIGHT = 760;

interface Props {
  transaction: Transaction;
  /** The category that accepting the card confirms. */
  category: Category | undefined;
  onOpenDetail: () => void;
}

export function ReviewCard({ transaction, category, onOpenDetail }: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const isCompact = useWindowDimensions().height < MIN_FULL_CARD_WINDOW_HEIGHT;
  const title = getTransactionTitle(transaction);
  const isDescriptionRedundant = transaction.description === title;
  return (
    <View style={isCompact ? styles.compactCard : styles.card}>
      {!isCompact && (
        <View style={styles.icon}>
          <CategoryIcon category={category} size={64} />
        </View>
      )}
      <View style={isCompact && styles.besideButton}>
        <AppText
          role="heading"
          variant="metric"
          align="center"
          numberOfLines={1}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          aria-hidden={isDescriptionRedundant}
          style={isDescriptionRedundant && styles.invisible}
        >
          {transaction.description}
        </AppText>
      </View>
      <View style={!isCompact && styles.amount}>
        <AmountText
          isSigned
          variant={isCompact ? 'display' : 'hero'}
          align="center"
          amount={transaction.amount}
          currency={transaction.currency}
        />
        <AppText
          variant="secondary"
          color="textSecondary"
          align="center"
          numberOfLines={1}
        >
          {joinDetails([
            transaction.pending && t('transactions.status.pending'),
            formatShortDate(transaction.posted_date),
            formatAccountName(
              transaction.account_name,
              transaction.account_mask,
            ),
          ])}
        </AppText>
      </View>
      <SuggestionBox transaction={transaction} category={category} />
      <IconButton
        icon="information-circle-outline"
        size={20}
        label={t('review.openDetail')}
        onPress={onOpenDetail}
        style={styles.detailButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps every card the same height, so that the buttons below do not move.
  invisible: { opacity: 0 },
  card: { gap: spacing.md, padding: spacing.xl },
  compactCard: { gap: spacing.sm, padding: spacing.md },
  icon: { alignItems: 'center' },
  besideButton: { paddingHorizontal: spacing.xxl },
  amount: { marginBottom: spacing.md },
  detailButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
