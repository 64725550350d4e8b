import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { ChartSeries } from '../../components/charts/types';

const MONTHS_PER_YEAR = 12;
const INTERVAL_COUNT = 4;
/** Labels with a year are twice as wide. */
const INTERVAL_COUNT_WITH_YEARS = 2;

/**
 * Returns the times to label besides `today`, in order of priority: each line's end, the chart's
 * start, then evenly spaced months after `today`.
 */
export function selectTicks(today: number, series: readonly ChartSeries[]) {
  const times = series.flatMap(({ points }) => points.map(point => point.x));
  const lineEnds = series.flatMap(({ points }) =>
    points.slice(-1).map(point => point.x),
  );
  const startTime = Math.min(...times);
  const pastMonthCount = differenceInCalendarMonths(today, startTime);
  const futureMonthCount = differenceInCalendarMonths(
    Math.max(...times),
    today,
  );
  const needsYears =
    Math.max(pastMonthCount, futureMonthCount) >= MONTHS_PER_YEAR;
  const monthStep = Math.ceil(
    futureMonthCount /
      (needsYears ? INTERVAL_COUNT_WITH_YEARS : INTERVAL_COUNT),
  );

  const tickTimes = new Set([...lineEnds, startTime]);
  for (let offset = monthStep; offset < futureMonthCount; offset += monthStep) {
    tickTimes.add(addMonths(today, offset).getTime());
  }
  tickTimes.delete(today);
  return { tickTimes: [...tickTimes], needsYears };
}
