import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage, type Language } from '../i18n';
import { getCategoryName, type CategoryIdentity } from './categories';
import { getCurrencyName, getCurrencySymbol } from './currencies';
import {
  formatDate,
  formatDayHeading,
  formatRelativeTime,
  formatShortDate,
  formatTimestamp,
  type DateStyle,
  type DateValue,
} from './dates';
import { formatMoney, type MoneyOptions } from './money';
import { formatNumber, formatPercent, type DecimalValue } from './numbers';

export interface AmountOptions extends MoneyOptions {
  isApproximate?: boolean;
}

function createFormatters(language: Language, t: TFunction) {
  return {
    formatNumber,
    formatPercent,
    formatMoney(
      value: DecimalValue,
      currency: string,
      options?: AmountOptions,
    ): string {
      const amount = formatMoney(value, currency, language, options);
      return options?.isApproximate
        ? t('common.format.approximate', { amount })
        : amount;
    },
    formatDate: (value: DateValue, style?: DateStyle) =>
      formatDate(value, language, style),
    formatShortDate: (value: DateValue) => formatShortDate(value, language),
    formatDayHeading: (value: DateValue) =>
      formatDayHeading(value, language, t),
    formatTimestamp: (value: DateValue) => formatTimestamp(value, language),
    formatRelativeTime: (value: DateValue) =>
      formatRelativeTime(value, language, t),
    getCurrencyName: (currency: string) => getCurrencyName(currency, t),
    getCurrencySymbol: (currency: string) =>
      getCurrencySymbol(currency, language),
    getCategoryName: (category: CategoryIdentity | null | undefined) =>
      getCategoryName(category, t),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns the formatters bound to the current language. */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, t), [language, t]);
}
