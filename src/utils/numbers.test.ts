import { formatNumber, formatPercent } from './numbers';

it('groups only the integer digits', () => {
  expect(formatNumber('12345.6789', { fractionDigits: 4 })).toBe('12,345.6789');
});

it('formats a ratio as a whole percent', () => {
  expect(formatPercent('0.345')).toBe('35%');
});

it.each([
  ['0.1022', '+10%'],
  ['-0.15', '−15%'],
  ['0.001', '0%'],
])('signs the change %s as %s', (ratio, expected) => {
  expect(formatPercent(ratio, { sign: 'always' })).toBe(expected);
});
