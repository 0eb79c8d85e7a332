import type { SoundId } from '@/domain/sound';
import { createI18n } from '@/i18n/createI18n';
import { formatDay, formatTimeOfDay, formatTimeRange } from '@/i18n/formatDate';
import { formatCountdown, formatDuration } from '@/i18n/formatDuration';
import { formatMixTitle } from '@/i18n/formatPlayback';

import { DAY_MS, START_TIME } from '../support/time';

function createLocale(language: string, uses24HourClock = false) {
  return { t: createI18n().getFixedT(language), language, uses24HourClock };
}

test.each([
  ['en', 0, '0 min'],
  ['en', 42, '42 sec'],
  ['en', 89, '1 min'],
  ['en', 90, '2 min'],
  ['en', 3590, '1 h'],
  ['en', 4680, '1 h 18 min'],
  ['ko', 4680, '1시간 18분'],
  ['es', 42, '42 s'],
])('in %s, a duration of %i seconds reads "%s"', (language, seconds, expectedText) => {
  expect(formatDuration(createLocale(language).t, seconds)).toBe(expectedText);
});

test.each([
  [4, '0:04'],
  [2530, '42:10'],
  [93_900, '26:05:00'],
])('a countdown of %i seconds reads "%s"', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

test.each<[SoundId[], string]>([
  [['brown', 'rain'], 'Rain + Brown'],
  [['white', 'wind', 'campfire'], 'Campfire + Wind + White'],
  [['pink', 'waves', 'brown', 'rain'], 'Rain + Waves + 2 more'],
])('the mix %j is titled "%s"', (soundIds, expectedTitle) => {
  expect(formatMixTitle(createLocale('en').t, soundIds)).toBe(expectedTitle);
});

test.each([
  ['en', false, '10:42 PM'],
  ['en', true, '22:42'],
  ['ko', false, '오후 10:42'],
  ['es', false, '10:42 p. m.'],
])('in %s with uses24HourClock %s, 22:42 reads "%s"', (language, uses24HourClock, expectedText) => {
  const time = Date.parse('2027-01-05T22:42Z');

  expect(formatTimeOfDay(createLocale(language, uses24HourClock), time)).toBe(expectedText);
});

test.each([
  ['en', 0, 'Today'],
  ['en', 6, 'Wed'],
  ['en', 7, 'Dec 29, 2026'],
  ['en', -2, 'Jan 7'],
  ['ko', 1, '월'],
  ['ko', 7, '2026년 12월 29일'],
  ['es', 1, 'lun.'],
])('in %s, %i days before Tuesday 2027-01-05 reads "%s"', (language, dayCount, expectedText) => {
  expect(formatDay(createLocale(language), START_TIME - dayCount * DAY_MS, START_TIME)).toBe(expectedText);
});

test('a time range of more than a day includes its dates', () => {
  const range = { start: START_TIME, end: START_TIME + 3 * DAY_MS };

  expect(formatTimeRange(createLocale('en'), range)).toBe('Jan 5, 10:00 AM – Jan 8, 10:00 AM');
});
