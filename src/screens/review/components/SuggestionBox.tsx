import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../../api/categories';
import {
  getAutomaticCategoryId,
  type Transaction,
} from '../../../api/editOverlay';
import { AppText, Icon, TONES, type Tone } from '../../../components';
import { radius, spacing, useTheme } from '../../../theme';
import { useFormat } from '../../../utils';
import { hasOwnerCategory } from '../reviewEdits';

interface Props {
  transaction: Transaction;
  category: Category | undefined;
}

interface Content {
  tone: Tone;
  label: string;
  confidence?: string;
  title: string;
  explanation: string;
}

function useContent({ transaction, category }: Props): Content {
  const { t } = useTranslation();
  const { formatPercent, getCategoryName } = useFormat();
  const { suggestion_confidence, suggestion_reason: reason } = transaction;
  if (!category) {
    return {
      tone: 'neutral',
      label: t('review.noSuggestion.label'),
      title: t('categories.picker.title'),
      explanation: t('review.noSuggestion.explanation'),
    };
  }
  if (hasOwnerCategory(transaction)) {
    return {
      tone: 'positive',
      label: t('review.ownerCategory.label'),
      title: getCategoryName(category),
      explanation: t('review.ownerCategory.explanation'),
    };
  }
  const isConfident = getAutomaticCategoryId(transaction) !== null;
  return {
    tone: isConfident ? 'positive' : 'warning',
    label: isConfident
      ? t('categories.picker.suggested')
      : t('review.bestGuess'),
    confidence: t('categories.picker.confidence', {
      percent: formatPercent(suggestion_confidence ?? 0),
    }),
    title: getCategoryName(category),
    explanation: reason ? t(`review.reasons.${reason}`) : '',
  };
}

export function SuggestionBox(props: Props) {
  const { colors } = useTheme();
  const { tone, label, confidence, title, explanation } = useContent(props);
  const { foreground, background } = TONES[tone];
  return (
    <View
      accessible
      style={[styles.box, { backgroundColor: colors[background] }]}
    >
      <View style={styles.heading}>
        <Icon name="sparkles" size={15} color={foreground} />
        <AppText
          variant="secondaryStrong"
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText variant="secondaryStrong" color={foreground}>
          {confidence}
        </AppText>
      </View>
      <AppText variant="section">{title}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {explanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: spacing.md,
    borderRadius: radius.control,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginBottom: spacing.xs,
  },
  label: { flexGrow: 1 },
});
