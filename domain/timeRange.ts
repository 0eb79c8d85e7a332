import { clamp } from '@/utils/clamp';

/** Milliseconds since the epoch, like every time in `domain/`. */
export interface TimeRange {
  start: number;
  end: number;
}

/**
 * Returns the seconds of `interval` that fall inside `range`; 0 when they are disjoint.
 * Whole seconds are counted from `interval.start`, so the results for adjacent ranges sum exactly.
 */
export function getOverlapSeconds(interval: TimeRange, range: TimeRange): number {
  const getSecondsUntil = (time: number): number =>
    Math.floor((clamp(time, interval.start, interval.end) - interval.start) / 1000);
  return getSecondsUntil(range.end) - getSecondsUntil(range.start);
}
