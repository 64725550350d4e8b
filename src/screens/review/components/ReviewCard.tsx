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
/** A description can have 500 characters; the detail screen shows all of it. */
const MAX_LINE_COUNT = 3;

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
  return (
    <View style={isCompact ? styles.compactCard : styles.card}>
      {!isCompact && (
        <View style={styles.icon}>
          <CategoryIcon category={category} size={64} />
        </View>
      )}
      <View>
        <AppText
          role="heading"
          variant={isCompact ? 'section' : 'metric'}
          align="center"
          numberOfLines={MAX_LINE_COUNT}
          style={isCompact && styles.besideButton}
        >
          {title}
        </AppText>
        {transaction.description !== title && (
          <AppText
            variant="secondary"
            color="textSecondary"
            align="center"
            numberOfLines={MAX_LINE_COUNT}
          >
            {transaction.description}
          </AppText>
        )}
      </View>
      <View style={!isCompact && styles.amount}>
        <AmountText
          isSigned
          variant={isCompact ? 'display' : 'hero'}
          align="center"
          amount={transaction.amount}
          currency={transaction.currency}
        />
        <AppText variant="secondary" color="textSecondary" align="center">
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
        style={isCompact ? styles.compactDetailButton : styles.detailButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl },
  compactCard: { gap: spacing.sm, padding: spacing.md },
  icon: { alignItems: 'center' },
  besideButton: { paddingHorizontal: spacing.xl + spacing.xs },
  amount: { marginBottom: spacing.md },
  detailButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  compactDetailButton: { position: 'absolute', top: spacing.xs, right: 0 },
});
