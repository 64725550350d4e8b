import Big from 'big.js';
import type { Language } from '../i18n';
import { getCurrencyDigits, getCurrencySymbol } from './currencies';
import {
  formatCompactMagnitude,
  formatMagnitude,
  formatSign,
  type DecimalValue,
  type SignDisplay,
} from './numbers';

export interface MoneyOptions {
  sign?: SignDisplay;
  /** `exact` gives $86,420.18, `whole` $86,420 and `compact` $86.4K. */
  precision?: 'exact' | 'whole' | 'compact';
}

/** At most 12 integer digits, the range of the server's numeric(14,2) columns. */
const AMOUNT_PATTERN = /^([1-9]\d{0,2}(,\d{3}){1,3}|\d{1,12})?(\.\d*)?$/;

/** Taiwan's banks write whole amounts without cents, although TWD has two digits. */
function getDisplayDigits(amount: DecimalValue, currency: string): number {
  const isWhole = new Big(amount).mod(1).eq(0);
  return currency === 'TWD' && isWhole ? 0 : getCurrencyDigits(currency);
}

export function formatMoney(
  amount: DecimalValue,
  currency: string,
  language: Language,
  { sign = 'auto', precision = 'exact' }: MoneyOptions = {},
): string {
  const digits = precision === 'whole' ? 0 : getDisplayDigits(amount, currency);
  const rounded = new Big(amount).round(digits);
  const magnitude =
    precision === 'compact'
      ? formatCompactMagnitude(rounded, language)
      : formatMagnitude(rounded, digits);
  return (
    formatSign(rounded, sign) +
    getCurrencySymbol(currency, language) +
    magnitude
  );
}

/**
 * Converts typed text such as `1,200.50` or `１２００．５` to a decimal string.
 * Returns null for anything ambiguous (`1,20`) or more precise than `currency`.
 */
export function parseAmountInput(
  text: string,
  currency: string,
  { allowNegative = false } = {},
): string | null {
  const normalized = text.normalize('NFKC').replace('。', '.').trim();
  const isNegative = allowNegative && /^[-−]/.test(normalized);
  const unsigned = isNegative ? normalized.slice(1) : normalized;
  if (!/\d/.test(unsigned) || !AMOUNT_PATTERN.test(unsigned)) {
    return null;
  }
  const magnitude = new Big(unsigned.replace(/,/g, ''));
  const digits = getCurrencyDigits(currency);
  if (!magnitude.round(digits).eq(magnitude)) {
    return null;
  }
  return (isNegative ? magnitude.neg() : magnitude).toFixed(digits);
}
