import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CreditCard } from '../../../api/creditCards';
import {
  AmountText,
  AppText,
  GradientFill,
  TapTarget,
} from '../../../components';
import { cardGradients, radius, spacing } from '../../../theme';

interface Props {
  card: CreditCard;
  /** The card's position in the list, which selects its gradient. */
  index: number;
  onPress: () => void;
}

export function CardFace({ card, index, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <TapTarget
      accessibilityHint={t('accounts.hints.openTransactions')}
      onPress={onPress}
      style={styles.face}
    >
      <GradientFill gradient={cardGradients[index % cardGradients.length]} />
      <View style={styles.heading}>
        <AppText
          variant="bodyStrong"
          color="onHeader"
          numberOfLines={2}
          style={styles.name}
        >
          {card.name}
        </AppText>
        {card.mask !== null && (
          <AppText
            isTabular
            color="onHeader"
            aria-label={t('creditCards.maskLabel', { mask: card.mask })}
          >
            {t('creditCards.mask', { mask: card.mask })}
          </AppText>
        )}
      </View>
      <View>
        <AppText variant="secondary" color="onHeader">
          {Number(card.current_balance) < 0
            ? t('creditCards.inCredit')
            : t('creditCards.balance')}
        </AppText>
        <AmountText
          amount={card.current_balance}
          currency={card.currency}
          sign="never"
          variant="title"
          color="onHeader"
        />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  face: {
    gap: spacing.xl,
    padding: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  heading: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
