import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnalysisReport, RestaurantCosts } from '../../../api/reports';
import {
  AppText,
  Banner,
  CategoryIcon,
  Divider,
  IconCircle,
} from '../../../components';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { CostRatioRow } from './CostRatioRow';
import { PrimeCostTrend } from './PrimeCostTrend';

interface Props {
  report: AnalysisReport;
  costs: RestaurantCosts;
}

export function RestaurantCostRatios({ report, costs }: Props) {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const navigation = useNavigation();
  const months = {
    firstMonth: report.first_month.month,
    secondMonth: report.second_month.month,
  };
  const hasUncategorizedRows = [
    ...report.spend.categories,
    ...report.income.categories,
  ].some(row => row.category === null);
  const { first_percent: firstPercent, second_percent: secondPercent } =
    costs.prime_cost;

  return (
    <View style={styles.costs}>
      {hasUncategorizedRows && (
        <View style={styles.warning}>
          <Banner
            message={t('analysis.costs.uncategorized')}
            action={{
              label: t('analysis.costs.review'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Review' }),
            }}
          />
        </View>
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('analysis.costs.basis')}
      </AppText>
      <CostRatioRow
        {...months}
        icon={<IconCircle icon="pie-chart" color={palette.indigo} />}
        label={t('analysis.costs.primeCost')}
        ratio={costs.prime_cost}
      />
      {costs.categories.map(({ category, ratio }) => (
        <Fragment key={category.id}>
          <Divider />
          <CostRatioRow
            {...months}
            icon={<CategoryIcon category={category} />}
            label={getCategoryName(category)}
            ratio={ratio}
          />
        </Fragment>
      ))}
      <PrimeCostTrend trend={costs.prime_cost_trend} />
      <AppText variant="secondary" color="textSecondary">
        {t(
          firstPercent === null || secondPercent === null
            ? 'analysis.costs.noSalesNote'
            : 'analysis.costs.note',
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: spacing.md },
  costs: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
