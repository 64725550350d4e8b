import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CashProjection, ForecastReport } from '../../../api/forecast';
import { AmountText, AppText, Divider, Panel } from '../../../components';
import { LineChart } from '../../../components/charts';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  report: ForecastReport;
  projection: CashProjection;
}

const TICK_INTERVAL_DAYS = 28;

export function ForecastChartCard({ report, projection }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const currency = report.base_currency;
  const { points, lowest_point: lowestPoint } = projection;
  const lowestIndex = points.findIndex(
    point => point.date === lowestPoint.date,
  );
  const lowestBalance = Number(lowestPoint.balance);
  const color = lowestBalance < 0 ? palette.red : palette.green;

  function describePoint({ date, balance }: typeof lowestPoint) {
    return {
      date: formatDate(date, 'weekdayMonthDay'),
      amount: formatMoney(balance, currency, { precision: 'whole' }),
    };
  }

  return (
    <Panel title={t('forecast.chart.title')}>
      <LineChart
        series={[
          {
            id: 'cash',
            points: points.map((point, x) => ({ x, y: Number(point.balance) })),
            color,
            hasArea: true,
          },
        ]}
        markers={[
          {
            x: lowestIndex,
            y: lowestBalance,
            color,
          },
        ]}
        xTicks={points
          .map((point, value) => ({
            value,
            label: formatDate(point.date, 'monthDay'),
          }))
          .filter(tick => tick.value % TICK_INTERVAL_DAYS === 0)}
        formatYLabel={value =>
          formatMoney(value, currency, { precision: 'compact' })
        }
        formatReadout={x =>
          t('forecast.chart.readout', describePoint(points[x] ?? lowestPoint))
        }
        initialX={lowestIndex}
        summary={t('forecast.chart.summary', describePoint(lowestPoint))}
      />
      <View style={styles.figures}>
        <Divider />
        <View style={styles.figure}>
          <AppText color="textSecondary">{t('forecast.chart.cash')}</AppText>
          <AmountText
            amount={report.cash}
            currency={currency}
            precision="whole"
            isApproximate={report.is_approximate}
          />
        </View>
        <View style={styles.figure}>
          <AppText color="textSecondary">
            {t('forecast.chart.everydayFlow')}
          </AppText>
          <AmountText
            isSigned
            amount={projection.weekly_everyday_flow}
            currency={currency}
            precision="whole"
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm, marginTop: spacing.sm },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
