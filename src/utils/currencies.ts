import type { TFunction } from 'i18next';
import type { Language } from '../i18n';
import common from '../i18n/locales/en/common.json';
import { hasKey } from './hasKey';

const ZERO_DIGIT_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);

const SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: 'JP¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: 'US$',
  VND: '₫',
};

/** A bare `$` or `¥` is used only where the language's readers take it for one currency. */
const LOCAL_SYMBOLS: Record<Language, Record<string, string>> = {
  en: { USD: '$', JPY: '¥' },
  'zh-Hant': {},
  'zh-Hans': { CNY: '¥' },
};

/** Amounts are stored with two fraction digits, so no currency displays more. */
export function getCurrencyDigits(currency: string): number {
  return ZERO_DIGIT_CURRENCIES.has(currency) ? 0 : 2;
}

/** Falls back to the ISO 4217 code and a no-break space. */
export function getCurrencySymbol(
  currency: string,
  language: Language,
): string {
  return (
    LOCAL_SYMBOLS[language][currency] ??
    SYMBOLS[currency] ??
    `${currency}\u00A0`
  );
}

export function getCurrencyName(currency: string, t: TFunction): string {
  return hasKey(common.currencies, currency)
    ? t(`common.currencies.${currency}`)
    : currency;
}
