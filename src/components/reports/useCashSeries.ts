import type { CashChart } from '../../api/reports';
import { palette, useTheme } from '../../theme';
import { parseDate } from '../../utils';
import type { ChartMarker, ChartSeries } from '../charts/types';

export const PLAN_COLOR = palette.indigo;

function convertPoints(points: CashChart['history']) {
  return points.map(({ date, cash }) => ({
    x: parseDate(date).getTime(),
    y: Number(cash),
  }));
}

/** Converts `chart` to series whose `x` is in epoch milliseconds. */
export function useCashSeries(chart: CashChart) {
  const { colors } = useTheme();
  const color = colors.primary;
  const history: ChartSeries = {
    id: 'history',
    points: convertPoints(chart.history),
    color,
    hasArea: true,
  };
  const projection: ChartSeries = {
    id: 'projection',
    points: convertPoints(chart.projection),
    color,
    isDashed: true,
  };
  const whatIf: ChartSeries = {
    id: 'whatIf',
    points: convertPoints(chart.what_if),
    color: PLAN_COLOR,
  };
  return { history, projection, whatIf };
}

export function getEndMarkers(...series: ChartSeries[]): ChartMarker[] {
  return series.flatMap(({ points, color }) =>
    points.slice(-1).map(point => ({ ...point, color })),
  );
}
