import type { AxisTick } from '../../components/charts/types';

const MAX_TICK_COUNT = 6;

/** Returns evenly spaced ticks, starting from the last month, for a chart whose `x` is the index. */
export function listMonthTicks(
  entries: readonly { month: string }[],
  formatMonth: (month: string) => string,
): AxisTick[] {
  const step = Math.ceil(entries.length / MAX_TICK_COUNT);
  return entries
    .map(({ month }, index) => ({ value: index, label: formatMonth(month) }))
    .reverse()
    .filter((_, index) => index % step === 0);
}
