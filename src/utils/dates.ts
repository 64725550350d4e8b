import type { Locale } from 'date-fns/locale';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Language } from '../i18n';

/** An ISO 8601 month, date or timestamp, epoch milliseconds, or a Date. */
export type DateValue = string | number | Date;

const ENGLISH_PATTERNS = {
  date: 'MMM d, yyyy',
  monthDay: 'MMM d',
  weekdayMonthDay: 'EEE, MMM d',
  weekdayDate: 'EEE, MMM d, yyyy',
  yearMonth: 'MMMM yyyy',
  shortYearMonth: 'MMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  year: 'yyyy',
  time: 'h:mm a',
};

export type DateStyle = keyof typeof ENGLISH_PATTERNS;

const CHINESE_PATTERNS: Record<DateStyle, string> = {
  date: 'yyyy年M月d日',
  monthDay: 'M月d日',
  weekdayMonthDay: 'M月d日 EEE',
  weekdayDate: 'yyyy年M月d日 EEE',
  yearMonth: 'yyyy年M月',
  shortYearMonth: 'yyyy年M月',
  month: 'M月',
  shortMonth: 'M月',
  year: 'yyyy年',
  time: 'HH:mm',
};

const DATE_FORMATS: Record<
  Language,
  { locale: Locale; patterns: Record<DateStyle, string> }
> = {
  en: { locale: enUS, patterns: ENGLISH_PATTERNS },
  'zh-Hant': { locale: zhTW, patterns: { ...CHINESE_PATTERNS, time: 'ah:mm' } },
  'zh-Hans': { locale: zhCN, patterns: CHINESE_PATTERNS },
};

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Reads a date-only string as local midnight; `new Date(text)` would read it as UTC. */
export function parseDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the `YYYY-MM` month of `value`, moved by `monthOffset` months. */
export function toIsoMonth(value: DateValue, monthOffset = 0): string {
  return format(addMonths(parseDate(value), monthOffset), 'yyyy-MM');
}

export function formatDate(
  value: DateValue,
  language: Language,
  style: DateStyle = 'date',
): string {
  const { locale, patterns } = DATE_FORMATS[language];
  return format(parseDate(value), patterns[style], { locale });
}

/** Omits the year when it is the current one. */
export function formatShortDate(value: DateValue, language: Language): string {
  const isCurrentYear = isSameYear(parseDate(value), Date.now());
  return formatDate(value, language, isCurrentYear ? 'monthDay' : 'date');
}

/** Returns "Today", "Yesterday", or the date with its weekday. */
export function formatDayHeading(
  value: DateValue,
  language: Language,
  t: TFunction,
): string {
  const date = parseDate(value);
  const elapsedDays = differenceInCalendarDays(Date.now(), date);
  if (elapsedDays === 0) {
    return t('common.format.today');
  }
  if (elapsedDays === 1) {
    return t('common.format.yesterday');
  }
  const isCurrentYear = isSameYear(date, Date.now());
  return formatDate(
    date,
    language,
    isCurrentYear ? 'weekdayMonthDay' : 'weekdayDate',
  );
}

/** Returns the time, preceded by the date unless `value` is today. */
export function formatTimestamp(value: DateValue, language: Language): string {
  const time = formatDate(value, language, 'time');
  return differenceInCalendarDays(Date.now(), parseDate(value)) === 0
    ? time
    : `${formatShortDate(value, language)} ${time}`;
}

/** Returns "just now", "4 min ago" or "3 hr ago", and the date after 24 hours. */
export function formatRelativeTime(
  value: DateValue,
  language: Language,
  t: TFunction,
): string {
  const minutes = differenceInMinutes(Date.now(), parseDate(value));
  if (minutes < 1) {
    return t('common.format.justNow');
  }
  if (minutes < MINUTES_PER_HOUR) {
    return t('common.format.minutesAgo', { minutes });
  }
  if (minutes < MINUTES_PER_DAY) {
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);
    return t('common.format.hoursAgo', { hours });
  }
  return formatShortDate(value, language);
}
