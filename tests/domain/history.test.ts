import * as fc from 'fast-check';

import { computeCalendarTotals, getChartDayRanges, sumDays } from '@/domain/history';

import { DAY_MS, HOUR_MS } from '../support/time';

declare function setTimeZone(timeZone: string): void;

/** Each zone, with a time near each of its daylight saving changes in 2026. */
const CLOCK_CHANGES = [
  ['America/New_York', '2026-03-08', '2026-11-01'],
  ['Europe/Madrid', '2026-03-29', '2026-10-25'],
  ['America/Santiago', '2026-04-05', '2026-09-06'],
  ['America/Havana', '2026-03-08', '2026-11-01'],
  ['Australia/Lord_Howe', '2026-04-05', '2026-10-04'],
];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 400 };

/** `start` and `end` are local times. */
function getDailyHours(start: string, end: string) {
  const range = { start: Date.parse(start), end: Date.parse(end) };
  return computeCalendarTotals([range], range.end).days.map(({ seconds }) => seconds / 3600);
}

afterEach(() => setTimeZone('UTC'));

describe.each(CLOCK_CHANGES)('in %s', (timeZone, ...changeDates) => {
  const sessionRange = fc
    .record({
      changeDate: fc.constantFrom(...changeDates),
      offsetMs: fc.noBias(fc.integer({ min: -6 * DAY_MS, max: 6 * DAY_MS })),
      durationMs: fc.integer({ min: 0, max: 5 * DAY_MS }),
    })
    .map(({ changeDate, offsetMs, durationMs }) => {
      const start = Date.parse(changeDate) + offsetMs;
      return { start, end: start + durationMs };
    });

  beforeEach(() => setTimeZone(timeZone));

  test("a session's daily parts sum to its total", () => {
    const property = fc.property(sessionRange, (range) => {
      const { days } = computeCalendarTotals([range], range.end);
      expect(sumDays(days)).toBe(Math.floor((range.end - range.start) / 1000));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('no daily part exceeds its day', () => {
    const property = fc.property(sessionRange, (range) => {
      const { days } = computeCalendarTotals([range], range.end);
      getChartDayRanges(range.end).forEach(({ start, end }, index) => {
        expect(days[index].seconds).toBeLessThanOrEqual((end - start) / 1000);
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('each day starts where the local date changes', () => {
    const property = fc.property(sessionRange, ({ end: now }) => {
      for (const { start, end } of getChartDayRanges(now)) {
        expect(new Date(start - 1).getDate()).not.toBe(new Date(start).getDate());
        expect(new Date(end - 1).getDate()).toBe(new Date(start).getDate());
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('a 72-hour session splits over four dates', () => {
  expect(getDailyHours('2027-01-04T22:00', '2027-01-07T22:00')).toEqual([0, 0, 0, 2, 24, 24, 22]);
});

test.each([
  [23, '2026-03-07T22:00', '2026-03-09T01:00'],
  [25, '2026-10-31T22:00', '2026-11-02T01:00'],
])('a day on which the clock changes holds %i hours', (expectedHours, start, end) => {
  setTimeZone('America/New_York');

  expect(getDailyHours(start, end).slice(-3)).toEqual([2, expectedHours, 1]);
});

test.each([
  ['Monday', '2027-01-04T12:00'],
  ['Sunday', '2027-01-10T23:59'],
])('on %s, the week has only the part of a Sunday-night session that fell on Monday', (_weekday, now) => {
  const start = Date.parse('2027-01-03T23:00');

  const { weekSeconds } = computeCalendarTotals([{ start, end: start + 3 * HOUR_MS }], Date.parse(now));

  expect(weekSeconds).toBe(2 * 3600);
});
