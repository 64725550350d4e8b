import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { ChartSeries } from '../../components/charts/types';

const TARGET_INTERVAL_COUNT = 4;

/**
 * Returns the times to label besides `today`, in order of priority: each line's end, the chart's
 * start, then evenly spaced months after `today`.
 */
export function listTickTimes(
  today: number,
  series: readonly ChartSeries[],
): number[] {
  const times = series.flatMap(({ points }) => points.map(point => point.x));
  const lineEnds = series.flatMap(({ points }) =>
    points.slice(-1).map(point => point.x),
  );
  const futureMonthCount = differenceInCalendarMonths(
    Math.max(...times),
    today,
  );
  const monthStep = Math.ceil(futureMonthCount / TARGET_INTERVAL_COUNT);

  const evenTimes: number[] = [];
  for (let offset = monthStep; offset < futureMonthCount; offset += monthStep) {
    evenTimes.push(addMonths(today, offset).getTime());
  }
  const tickTimes = new Set([...lineEnds, Math.min(...times), ...evenTimes]);
  tickTimes.delete(today);
  return [...tickTimes];
}
