import type { AxisTick, Range } from './types';

const STEP_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 10];
const TARGET_INTERVAL_COUNT = 3;
const LATIN_CHARACTER_WIDTH = 7;
const HAN_CHARACTER_WIDTH = 12;
const LABEL_GAP = 6;

/** Returns the extent of `values`, widened if necessary so that `min < max`. */
export function getRange(values: readonly number[]): Range {
  if (values.length === 0) {
    return [0, 1];
  }
  const min = Math.min(...values);
  const max = Math.max(...values);
  return min < max ? [min, max] : [min, min + (Math.abs(min) || 1)];
}

/** Returns evenly spaced round integers that enclose the range. */
export function getRoundTicks([min, max]: Range): number[] {
  const minimumStep = Math.max((max - min) / TARGET_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = Math.min(
    ...STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).filter(
      candidate => candidate >= minimumStep,
    ),
  );
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from(
    { length: tickCount },
    (_, index) => (firstIndex + index) * step,
  );
}

export function estimateLabelWidth(label: string): number {
  const hanCount = label.match(/[\u4E00-\u9FFF]/g)?.length ?? 0;
  return (
    hanCount * HAN_CHARACTER_WIDTH +
    (label.length - hanCount) * LATIN_CHARACTER_WIDTH
  );
}

/** Drops each tick whose label would overlap that of an earlier entry in `ticks`. */
export function removeOverlappingTicks(
  ticks: readonly AxisTick[],
  xScale: (value: number) => number,
): AxisTick[] {
  const visibleTicks: AxisTick[] = [];
  for (const tick of ticks) {
    const overlaps = visibleTicks.some(
      other =>
        Math.abs(xScale(tick.value) - xScale(other.value)) <
        estimateLabelWidth(tick.label + other.label) / 2 + LABEL_GAP,
    );
    if (!overlaps) {
      visibleTicks.push(tick);
    }
  }
  return visibleTicks;
}

/** Returns the element of `values` that is drawn nearest to `position`. */
export function findNearestValue(
  values: readonly number[],
  position: number,
  xScale: (value: number) => number,
): number | undefined {
  const distances = values.map(value => Math.abs(xScale(value) - position));
  return values[distances.indexOf(Math.min(...distances))];
}
