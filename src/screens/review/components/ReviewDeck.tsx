import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findCategory, type Category } from '../../../api/categories';
import type { Transaction } from '../../../api/editOverlay';
import { ActionButton } from '../../../components';
import { CategoryPicker } from '../../../components/categories/CategoryPicker';
import {
  createStyles,
  radius,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../../theme';
import { getTransactionTitle } from '../../../utils/transactions';
import { ReviewCard } from './ReviewCard';
import { SwipeableCard, type CardPosition } from './SwipeableCard';

interface Props {
  transaction: Transaction;
  nextRow: Transaction | undefined;
  remainingCount: number;
  categories: readonly Category[];
  onCategorize: (transaction: Transaction, categoryId: string) => void;
}

/** The current card and its two actions. An accepted card slides out over the next one. */
export function ReviewDeck({
  transaction,
  nextRow,
  remainingCount,
  categories,
  onCategorize,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [exitingRow, setExitingRow] = useState<Transaction>();
  // The picker keeps its own row, in case another device reviews the card meanwhile.
  const [pickerRow, setPickerRow] = useState<Transaction>();

  useEffect(() => {
    const timer = setTimeout(
      () => setExitingRow(undefined),
      TRANSITION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [exitingRow]);

  function getProposedCategory(row: Transaction): Category | undefined {
    const suggestion = findCategory(categories, row.suggested_category_id);
    return (
      findCategory(categories, row.category_id) ??
      (suggestion?.archived ? undefined : suggestion)
    );
  }

  function categorizeRow(row: Transaction, categoryId: string) {
    setExitingRow(row);
    onCategorize(row, categoryId);
  }

  function openPicker() {
    setPickerRow(transaction);
  }

  function acceptCard() {
    const category = getProposedCategory(transaction);
    if (category) {
      categorizeRow(transaction, category.id);
    } else {
      openPicker();
    }
  }

  // Bottom to top. A card keeps its key as it moves up, so its animation continues.
  const cards: [Transaction | undefined, CardPosition][] = [
    [nextRow, 'next'],
    [transaction, 'current'],
    [exitingRow, 'exiting'],
  ];

  function renderCard([row, position]: (typeof cards)[number]) {
    const isRestored =
      position === 'exiting' &&
      (row?.id === transaction.id || row?.id === nextRow?.id);
    if (!row || isRestored) {
      return null;
    }
    return (
      <SwipeableCard
        key={row.id}
        position={position}
        onSwipeRight={acceptCard}
        onSwipeLeft={openPicker}
      >
        <ReviewCard
          transaction={row}
          category={getProposedCategory(row)}
          onOpenDetail={() =>
            navigation.navigate('TransactionDetail', { transactionId: row.id })
          }
        />
      </SwipeableCard>
    );
  }

  return (
    <>
      <View style={styles.deck}>
        {remainingCount > 2 && <View style={[styles.edge, styles.thirdEdge]} />}
        {remainingCount > 1 && <View style={styles.edge} />}
        <View>{cards.map(renderCard)}</View>
      </View>
      <View style={styles.buttons}>
        <ActionButton
          variant="secondary"
          icon="arrow-back"
          label={t('review.change')}
          onPress={openPicker}
          style={styles.button}
        />
        <ActionButton
          trailingIcon="arrow-forward"
          label={t('review.accept')}
          onPress={acceptCard}
          style={styles.button}
        />
      </View>
      <CategoryPicker
        isOpen={pickerRow !== undefined}
        onClose={() => setPickerRow(undefined)}
        title={t('categories.picker.titleForMerchant', {
          merchant: getTransactionTitle(pickerRow ?? transaction),
        })}
        categories={categories}
        transaction={pickerRow}
        selectedId={pickerRow?.category_id ?? null}
        onSelect={id => pickerRow && categorizeRow(pickerRow, id)}
      />
    </>
  );
}

const EDGE_HEIGHT = 10;

const useStyles = createStyles(({ colors }) => ({
  deck: { marginTop: spacing.xs, paddingBottom: 2 * EDGE_HEIGHT },
  // The lower edge of a card that waits behind the current one.
  edge: {
    position: 'absolute',
    top: spacing.xl,
    bottom: EDGE_HEIGHT,
    left: spacing.md,
    right: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thirdEdge: { bottom: 0, left: spacing.xl, right: spacing.xl, opacity: 0.6 },
  // At the bottom, the buttons stay in place when the next card has another height.
  buttons: { flexDirection: 'row', gap: spacing.md, marginTop: 'auto' },
  button: { flex: 1 },
}));
