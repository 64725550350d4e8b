import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CashChart, RunwayReport, Total } from '../../../api/reports';
import { AppText, Divider, Panel } from '../../../components';
import { ChartLegend, LineChart } from '../../../components/charts';
import type { ChartSeries } from '../../../components/charts/types';
import {
  getEndMarkers,
  TotalText,
  useCashSeries,
  useRunwayText,
} from '../../../components/reports';
import { spacing } from '../../../theme';
import { parseDate, useFormat } from '../../../utils';
import { selectTicks } from '../cashChartTicks';

interface Props {
  report: RunwayReport;
  chart: CashChart;
  burn: Total;
}

/** A planned item gives two points at one `x`; the later one includes it. */
function findCash({ points }: ChartSeries, x: number): number | undefined {
  return points.filter(point => point.x === x).pop()?.y;
}

export function CashChartPanel({ report, chart, burn }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatShortDate } = useFormat();
  const { getRunwayCaption } = useRunwayText();
  const { history, projection, whatIf } = useCashSeries(chart);
  const currency = report.base_currency;
  const today = parseDate(report.today).getTime();
  const series = [history, projection, whatIf].filter(
    ({ points }) => points.length > 0,
  );

  const { tickTimes, needsYears } = selectTicks(today, series);
  const xTicks = [
    { value: today, label: t('common.format.today') },
    ...tickTimes.map(value => ({
      value,
      label: formatDate(value, needsYears ? 'shortYearMonth' : 'shortMonth'),
    })),
  ];

  function formatReadout(x: number): string {
    const formatCash = (cash: number) =>
      formatMoney(cash, currency, { precision: 'whole' });
    const cash = findCash(history, x) ?? findCash(projection, x);
    const plannedCash = findCash(whatIf, x);
    const parts = [formatShortDate(x)];
    if (cash !== undefined) {
      parts.push(formatCash(cash));
    }
    if (plannedCash !== undefined && plannedCash !== cash) {
      parts.push(
        t('runway.chart.withPlan', { amount: formatCash(plannedCash) }),
      );
    }
    return parts.join(' · ');
  }

  return (
    <Panel style={styles.panel}>
      <View style={needsYears && styles.wideLabels}>
        <LineChart
          series={series}
          markers={getEndMarkers(...series)}
          xTicks={xTicks}
          formatYLabel={value =>
            formatMoney(value, currency, { precision: 'compact' })
          }
          formatReadout={formatReadout}
          summary={t('runway.chart.summary', {
            outlook: getRunwayCaption(report.runway),
          })}
          testID="cash-chart"
        />
      </View>
      {whatIf.points.length > 0 && (
        <View style={styles.legend}>
          <ChartLegend
            items={[
              { label: t('runway.chart.baseline'), color: projection.color },
              { label: t('runway.whatIf.withPlan'), color: whatIf.color },
            ]}
          />
        </View>
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.figures}>
        <View accessible style={styles.figure}>
          <AppText variant="secondary" color="textSecondary">
            {t('runway.cash')}
          </AppText>
          <TotalText total={report.cash} currency={currency} variant="metric" />
        </View>
        <View accessible style={styles.figure}>
          <AppText variant="secondary" color="textSecondary">
            {t(
              Number(burn.amount) < 0
                ? 'runway.monthlySurplus'
                : 'runway.monthlyBurn',
            )}
          </AppText>
          <TotalText
            total={burn}
            currency={currency}
            variant="metric"
            sign="never"
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.sm },
  figures: { flexDirection: 'row', gap: spacing.xl },
  // The last label is centered on the chart's edge.
  wideLabels: { paddingRight: spacing.sm },
  legend: { alignItems: 'center', marginTop: spacing.xs },
  divider: { marginTop: spacing.sm, marginBottom: spacing.md },
  figure: { flex: 1, justifyContent: 'space-between' },
});
