import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestaurantCosts } from '../../../api/reports';
import {
  AppText,
  CategoryIcon,
  Divider,
  IconCircle,
} from '../../../components';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { CostRatioRow } from './CostRatioRow';
import { PrimeCostTrend } from './PrimeCostTrend';

interface Props {
  costs: RestaurantCosts;
  firstMonth: string;
  secondMonth: string;
}

export function RestaurantCostRatios({ costs, ...months }: Props) {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const { first_percent: firstPercent, second_percent: secondPercent } =
    costs.prime_cost;

  return (
    <View style={styles.costs}>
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
  costs: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
