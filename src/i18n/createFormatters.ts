import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';
import {convertFromMetric} from '@/domain/units';
import type {Language, Units} from '@/types/settings';
import {formatBytes, formatNumber} from './formatNumber';
import {i18n} from './i18n';

const DATE_LOCALES = {en: enGB, es};

type Time = Date | number;

export interface Formatters {
  formatNumber: (value: number, maxDecimalCount?: number) => string;
  /** Shows 0% and 100% only for a `fraction` of exactly 0 and 1. */
  formatPercent: (fraction: number) => string;
  formatBytes: (byteCount: number) => string;
  formatLength: (metres: number, maxDecimalCount?: number) => string;
  formatArea: (squareMetres: number) => string;
  /** `pattern` is a date-fns format string. */
  formatDate: (time: Time, pattern?: string) => string;
  formatDateTime: (time: Time) => string;
  /** For example "2 min ago", "yesterday" or "12 Dec". */
  formatRelativeTime: (time: Time, now?: Time) => string;
}

function formatPercent(fraction: number): string {
  const percent = Math.min(Math.round(fraction * 100), fraction < 1 ? 99 : 100);
  return percent === 0 && fraction > 0 ? '<1%' : `${percent}%`;
}

export function createFormatters(language: Language, units: Units): Formatters {
  const t = i18n.getFixedT(language);

  function formatDate(time: Time, pattern = 'd MMM yyyy'): string {
    return format(time, pattern, {locale: DATE_LOCALES[language]});
  }

  function formatRelativeTime(time: Time, now: Time = Date.now()): string {
    const minutes = differenceInMinutes(now, time);
    const hours = differenceInHours(now, time);
    const days = differenceInCalendarDays(now, time);
    if (minutes === 0) {
      return t('common.justNow');
    }
    // A merged record can be in the future, if the other device's clock was ahead.
    if (minutes > 0 && hours === 0) {
      return t('common.minutesAgo', {minutes});
    }
    if (hours > 0 && days <= 1) {
      return days === 0 ? t('common.hoursAgo', {hours}) : t('common.yesterday');
    }
    return isSameYear(now, time) ? formatDate(time, 'd MMM') : formatDate(time);
  }

  return {
    formatNumber: (value, maxDecimalCount) => formatNumber(value, language, maxDecimalCount),
    formatPercent,
    formatBytes: byteCount => formatBytes(byteCount, language),
    formatLength: (metres, maxDecimalCount) =>
      `${formatNumber(convertFromMetric(metres, 'length', units), language, maxDecimalCount)} ${units}`,
    formatArea: squareMetres =>
      `${formatNumber(convertFromMetric(squareMetres, 'area', units), language)} ${units}²`,
    formatDate,
    formatDateTime: time => formatDate(time, 'd MMM yyyy, HH:mm'),
    formatRelativeTime,
  };
}
