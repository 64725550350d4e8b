import { parseDate } from '../../utils';
import { selectTicks } from './cashChartTicks';

const getTime = (date: string) => parseDate(date).getTime();

function buildSeries(...dates: string[]) {
  return {
    id: dates.join(),
    color: '',
    points: dates.map(date => ({ x: getTime(date), y: 0 })),
  };
}

test('lists the zero date and the start before the evenly spaced months', () => {
  const series = [
    buildSeries('2026-10-01', '2027-01-24'),
    buildSeries('2027-01-24', '2027-12-18'),
  ];

  expect(selectTicks(getTime('2027-01-24'), series).tickTimes).toEqual(
    ['2027-12-18', '2026-10-01', '2027-04-24', '2027-07-24', '2027-10-24'].map(
      getTime,
    ),
  );
});

test('lists only the start when cash ends today', () => {
  const series = [
    buildSeries('2026-10-01', '2027-01-24'),
    buildSeries('2027-01-24'),
  ];

  expect(selectTicks(getTime('2027-01-24'), series).tickTimes).toEqual([
    getTime('2026-10-01'),
  ]);
});

test('needs years when the chart reaches a year from today', () => {
  const series = [buildSeries('2027-01-24', '2028-01-24')];

  expect(selectTicks(getTime('2027-01-24'), series).needsYears).toBe(true);
});
