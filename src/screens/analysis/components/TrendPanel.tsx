import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MonthSummary, Total } from '../../../api/reports';
import { Panel } from '../../../components';
import { ChartLegend, LineChart } from '../../../components/charts';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { listMonthTicks } from '../monthTicks';

interface Props {
  trend: readonly MonthSummary[];
  currency: string;
}

const LINES = [
  { flow: 'income', color: palette.green },
  { flow: 'spend', color: palette.red },
] as const;

export function TrendPanel({ trend, currency }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();

  const formatTotal = ({ amount, is_approximate: isApproximate }: Total) =>
    formatMoney(amount, currency, { precision: 'whole', isApproximate });

  const readouts = trend.map(({ month, status, income, spend }) =>
    t('analysis.trend.readout', {
      month: t(`analysis.trend.month.${status}`, {
        month: formatDate(month, 'shortYearMonth'),
      }),
      income: formatTotal(income),
      spend: formatTotal(spend),
    }),
  );

  return (
    <Panel
      title={t('analysis.trend.title', { months: trend.length })}
      action={
        <ChartLegend
          items={LINES.map(({ flow, color }) => ({
            label: t(`home.${flow}`),
            color,
          }))}
        />
      }
      style={styles.panel}
    >
      <LineChart
        series={LINES.map(({ flow, color }) => ({
          id: flow,
          color,
          points: trend.map((summary, x) => ({
            x,
            y: Number(summary[flow].amount),
          })),
        }))}
        xTicks={listMonthTicks(trend, month => formatDate(month, 'shortMonth'))}
        formatYLabel={value =>
          formatMoney(value, currency, { precision: 'compact' })
        }
        formatReadout={x => readouts[x] ?? ''}
        initialX={trend.length - 1}
        summary={readouts.join('; ')}
        includesZero={false}
        height={140}
        testID="trend-chart"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: spacing.sm },
});
