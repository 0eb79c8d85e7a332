import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import type { EndReason, SoundTotal } from './session';
import type { SoundId } from './sound';
import { getOverlapSeconds, type TimeRange } from './timeRange';

dayjs.extend(isoWeek);

const CHART_DAY_COUNT = 7;

export interface DayTotal {
  dayStart: number;
  seconds: number;
}

export interface CalendarTotals {
  todaySeconds: number;
  weekSeconds: number;
  /** The 6 previous local days, then today. */
  days: DayTotal[];
}

export interface RecentSession {
  id: string;
  startedAt: number;
  totalSeconds: number;
  /** Null while the session is open. */
  endReason: EndReason | null;
  soundIds: SoundId[];
}

export interface ListeningHistory extends CalendarTotals {
  /** The time that "today" refers to. */
  readAt: number;
  allTimeSeconds: number;
  soundTotals: SoundTotal[];
  recentSessions: RecentSession[];
}

/** `add` comes before `startOf`: the reverse order misses midnight where daylight saving starts at 00:00. */
function getDayStart(now: number, dayOffset: number): number {
  return dayjs(now).add(dayOffset, 'day').startOf('day').valueOf();
}

export function getChartStart(now: number): number {
  return getDayStart(now, 1 - CHART_DAY_COUNT);
}

/** Returns the 6 local days before the day of `now`, then that day. */
export function getChartDayRanges(now: number): TimeRange[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const dayOffset = index + 1 - CHART_DAY_COUNT;
    return { start: getDayStart(now, dayOffset), end: getDayStart(now, dayOffset + 1) };
  });
}

export function isHistoryEmpty(history: ListeningHistory): boolean {
  return history.recentSessions.length === 0;
}

export function sumDays(days: DayTotal[]): number {
  return days.reduce((sum, day) => sum + day.seconds, 0);
}

/** Splits `sessionRanges` at local midnights. The week starts on Monday. */
export function computeCalendarTotals(sessionRanges: TimeRange[], now: number): CalendarTotals {
  const days = getChartDayRanges(now).map((dayRange) => ({
    dayStart: dayRange.start,
    seconds: sessionRanges.reduce((sum, range) => sum + getOverlapSeconds(range, dayRange), 0),
  }));
  return {
    days,
    todaySeconds: sumDays(days.slice(-1)),
    weekSeconds: sumDays(days.slice(-dayjs(now).isoWeekday())),
  };
}
