import Big from 'big.js';
import type { Language } from '../i18n';

/** A decimal string from the API, or a number such as a chart coordinate. */
export type DecimalValue = string | number;

/** `auto` marks only negative values, `always` also positive ones, `never` neither. */
export type SignDisplay = 'auto' | 'always' | 'never';

export interface NumberOptions {
  fractionDigits?: number;
  sign?: SignDisplay;
}

const MINUS_SIGN = '−';

/** In descending order of size. */
const COMPACT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  'zh-Hant': [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '萬' },
  ],
  'zh-Hans': [
    { size: 1e8, suffix: '亿' },
    { size: 1e4, suffix: '万' },
  ],
};

export function formatSign(value: Big, display: SignDisplay): string {
  if (display === 'never' || value.eq(0)) {
    return '';
  }
  if (value.lt(0)) {
    return MINUS_SIGN;
  }
  return display === 'always' ? '+' : '';
}

/** All supported languages group by thousands with a comma and use a decimal point. */
export function formatMagnitude(value: Big, fractionDigits?: number): string {
  return value
    .abs()
    .toFixed(fractionDigits)
    .replace(/^\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Rounds to three significant digits and abbreviates, as in `12.5K` or `1.25萬`. */
export function formatCompactMagnitude(value: Big, language: Language): string {
  const magnitude = value.abs().prec(3);
  const unit = COMPACT_UNITS[language].find(({ size }) => magnitude.gte(size));
  return unit
    ? `${formatMagnitude(magnitude.div(unit.size))}${unit.suffix}`
    : formatMagnitude(magnitude);
}

export function formatNumber(
  value: DecimalValue,
  { fractionDigits = 0, sign = 'auto' }: NumberOptions = {},
): string {
  const rounded = new Big(value).round(fractionDigits);
  return formatSign(rounded, sign) + formatMagnitude(rounded, fractionDigits);
}

/** Formats `ratio` 0.34 as `34%`. */
export function formatPercent(
  ratio: DecimalValue,
  options?: NumberOptions,
): string {
  return `${formatNumber(new Big(ratio).times(100).toFixed(), options)}%`;
}
