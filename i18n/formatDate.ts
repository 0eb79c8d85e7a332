import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/ko';
import type { TFunction } from 'i18next';

import type { TimeRange } from '@/domain/timeRange';

export interface DateLocale {
  t: TFunction;
  language: string;
  uses24HourClock: boolean;
}

export function formatTimeOfDay({ t, uses24HourClock }: DateLocale, time: number): string {
  const date = dayjs(time);
  if (uses24HourClock) return date.format('HH:mm');
  return t(date.hour() < 12 ? 'calendar.am' : 'calendar.pm', { time: date.format('h:mm') });
}

/** Returns "Today", a short weekday for the 6 days before `now`, and a date for any other day. */
export function formatDay({ t, language }: DateLocale, time: number, now: number): string {
  const date = dayjs(time).locale(language);
  if (date.isSame(now, 'day')) return t('calendar.today');
  if (time < now && date.isAfter(dayjs(now).subtract(7, 'day'), 'day')) return date.format('ddd');
  return date.format(t(date.isSame(now, 'year') ? 'calendar.dateFormat' : 'calendar.dateWithYearFormat'));
}

export function formatFullWeekday({ language }: DateLocale, time: number): string {
  return dayjs(time).locale(language).format('dddd');
}

/** Returns "10:42 PM – 12:00 AM". A range of a day or more also has its dates. */
export function formatTimeRange(locale: DateLocale, { start, end }: TimeRange): string {
  const hasDates = dayjs(end).diff(start, 'day') > 0;
  return [start, end]
    .map((time) => {
      const date = dayjs(time).locale(locale.language).format(locale.t('calendar.dateFormat'));
      return hasDates ? `${date}, ${formatTimeOfDay(locale, time)}` : formatTimeOfDay(locale, time);
    })
    .join(' – ');
}
