import { i18n } from '../i18n';
import {
  formatDate,
  formatDayHeading,
  formatRelativeTime,
  formatTimestamp,
  parseDate,
  toIsoMonth,
} from './dates';

const t = i18n.getFixedT('en');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 24, 12) });
});

it('reads a date-only string as local midnight', () => {
  expect(parseDate('2026-03-01')).toEqual(new Date(2026, 2, 1));
});

it('moves a month across the year boundary', () => {
  expect(toIsoMonth('2027-01', -2)).toBe('2026-11');
});

it.each([
  ['en', 'Dec 18, 2027'],
  ['zh-Hant', '2027年12月18日'],
] as const)('formats a date in %s', (language, expected) => {
  expect(formatDate('2027-12-18', language)).toBe(expected);
});

it('formats an API month', () => {
  expect(formatDate('2026-11', 'en', 'yearMonth')).toBe('November 2026');
});

it.each([
  ['2027-01-24', 'Today'],
  ['2027-01-23', 'Yesterday'],
  ['2027-01-22', 'Fri, Jan 22'],
  ['2026-12-31', 'Thu, Dec 31, 2026'],
])('heads the day %s with %s', (date, expected) => {
  expect(formatDayHeading(date, 'en', t)).toBe(expected);
});

it.each([
  ['2027-01-24T12:05:00', 'just now'],
  ['2027-01-24T11:56:00', '4 min ago'],
  ['2027-01-24T08:30:00', '3 hr ago'],
  ['2027-01-21T08:30:00', 'Jan 21'],
])('describes %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, 'en', t)).toBe(expected);
});

it.each([
  ['2027-01-24T09:12:00', '9:12 AM'],
  ['2027-01-23T21:12:00', 'Jan 23 9:12 PM'],
])('formats the timestamp %s as %s', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, 'en')).toBe(expected);
});
