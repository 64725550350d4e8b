import {
  applyOpacity,
  darkColors,
  lightColors,
  type ColorName,
} from './colors';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'planTint'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceVariant'],
  ['textSecondary', 'notice'],
  ['primary', 'background'],
  ['primary', 'primaryTint'],
  ['negative', 'surface'],
  ['negative', 'negativeTint'],
  ['warning', 'warningTint'],
  ['onPrimary', 'primary'],
  ['onNegative', 'negative'],
  ['onHeaderSecondary', 'headerEnd'],
  ['onCountBadge', 'countBadge'],
  ['toastAction', 'toast'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_, colors) => {
  it.each(TEXT_PAIRS)('give %s on %s a contrast of at least 4.5', (...pair) => {
    const luminances = pair.map(name => getLuminance(colors[name]) + 0.05);
    expect(
      Math.max(...luminances) / Math.min(...luminances),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it('pads a small alpha value to two digits', () => {
  expect(applyOpacity('#16A34A', 0.04)).toBe('#16A34A0a');
});
