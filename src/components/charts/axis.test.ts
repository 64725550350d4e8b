import {
  findNearestValue,
  getRange,
  getRoundTicks,
  removeOverlappingTicks,
} from './axis';

const scaleByTen = (value: number) => value * 10;

it('encloses the range in round ticks', () => {
  expect(getRoundTicks([0, 112_000])).toEqual([0, 40_000, 80_000, 120_000]);
});

it('has a tick at zero when the range crosses it', () => {
  expect(getRoundTicks([-900, 5_000])).toContain(0);
});

it('uses whole steps for a series that is all zero', () => {
  expect(getRoundTicks(getRange([0, 0]))).toEqual([0, 1]);
});

it('drops the later of two overlapping labels', () => {
  const today = { value: 3, label: 'Today' };
  const july = { value: 9, label: 'Jul' };
  const ticks = [today, { value: 2, label: 'Dec' }, july];
  expect(removeOverlappingTicks(ticks, scaleByTen)).toEqual([today, july]);
});

it('finds the value drawn nearest to a touch', () => {
  expect(findNearestValue([0, 4, 5], 43, scaleByTen)).toBe(4);
});
