import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HomeReport } from '../../../api/reports';
import { useReviewQueue } from '../../../api/review';
import { FittedText } from '../../../components';
import { TotalText, useOpenTransactions } from '../../../components/reports';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { MetricTile } from './MetricTile';

export function MetricGrid({ report }: { report: HomeReport }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const navigation = useNavigation();
  const openTransactions = useOpenTransactions();
  // The queue's count includes unsent edits; the report's is used until the queue has loaded.
  const reviewCount =
    useReviewQueue().data?.unreviewedCount ?? report.unreviewed_count;
  const { month, base_currency: currency } = report;
  const monthCaption = t('home.monthSoFar', {
    month: formatDate(month, 'month'),
  });

  return (
    <>
      <View style={styles.row}>
        <MetricTile
          icon="arrow-down"
          color={palette.green}
          label={t('home.income')}
          caption={monthCaption}
          onPress={() => openTransactions({ month, flow: 'income' })}
        >
          <TotalText
            total={report.income}
            currency={currency}
            variant="metric"
          />
        </MetricTile>
        <MetricTile
          icon="arrow-up"
          color={palette.red}
          label={t('home.spend')}
          caption={monthCaption}
          onPress={() => openTransactions({ month, flow: 'spend' })}
        >
          <TotalText
            total={report.spend}
            currency={currency}
            variant="metric"
          />
        </MetricTile>
      </View>
      <View style={styles.row}>
        <MetricTile
          icon="card"
          color={palette.indigo}
          label={t('home.cardsOwed')}
          caption={t('home.cardCount', { count: report.card_count })}
          onPress={() => navigation.navigate('CreditCards')}
        >
          <TotalText
            total={report.cards_owed}
            currency={currency}
            variant="metric"
          />
        </MetricTile>
        <MetricTile
          icon="checkmark-done"
          color={palette.amber}
          label={t('home.toReview')}
          caption={t('home.reviewUnit', { count: reviewCount })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
        >
          <FittedText isTabular variant="metric">
            {formatNumber(reviewCount)}
          </FittedText>
        </MetricTile>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
