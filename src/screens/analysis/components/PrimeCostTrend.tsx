import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestaurantCosts } from '../../../api/reports';
import { AppText } from '../../../components';
import { LineChart } from '../../../components/charts';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { convertPercentToRatio } from '../changeFormat';
import { listMonthTicks } from '../monthTicks';

interface Props {
  trend: RestaurantCosts['prime_cost_trend'];
}

export function PrimeCostTrend({ trend }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormat();
  const salesMonths = trend.flatMap(({ month, percent }) =>
    percent === null ? [] : { month, percent },
  );
  const readouts = salesMonths.map(
    ({ month, percent }) =>
      `${formatDate(month, 'shortYearMonth')} · ${formatPercent(convertPercentToRatio(percent), { fractionDigits: 1 })}`,
  );

  return (
    salesMonths.length > 1 && (
      <View style={styles.trend}>
        <AppText role="heading" variant="bodyStrong">
          {t('analysis.costs.trend')}
        </AppText>
        <LineChart
          series={[
            {
              id: 'primeCost',
              color: palette.indigo,
              points: salesMonths.map(({ percent }, x) => ({
                x,
                y: Number(percent),
              })),
            },
          ]}
          xTicks={listMonthTicks(salesMonths, month =>
            formatDate(month, 'shortMonth'),
          )}
          formatYLabel={value => formatPercent(convertPercentToRatio(value))}
          formatReadout={x => readouts[x] ?? ''}
          initialX={salesMonths.length - 1}
          summary={readouts.join('; ')}
          includesZero={false}
          height={130}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  trend: { marginVertical: spacing.md },
});
