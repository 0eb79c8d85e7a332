import { IDLE_PLAYBACK, type PlaybackEvent, reducePlayback } from '@/domain/playback';
import { createTimer, type TimerChoice } from '@/domain/timer';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/time';

const createTick = (now: number): PlaybackEvent => ({ type: 'ticked', now });
const createStop = (now: number): PlaybackEvent => ({ type: 'stopRequested', reason: 'user', now });

/** Starts Rain at time 0, then applies `events`. */
function reduceSession(timerChoice: TimerChoice, events: PlaybackEvent[]) {
  const timer = createTimer(timerChoice, 4, 0);
  const startEvents: PlaybackEvent[] = [
    { type: 'startRequested' },
    {
      type: 'started',
      now: 0,
      sessionId: 'session',
      newSegments: [{ id: 'segment', soundId: 'rain' }],
      timer,
    },
  ];
  return [...startEvents, ...events].reduce(reducePlayback, IDLE_PLAYBACK);
}

test.each([
  [15 * MINUTE_MS - 1, 'playing'],
  [15 * MINUTE_MS, 'fading'],
  [15 * MINUTE_MS + 3999, 'fading'],
  [15 * MINUTE_MS + 4000, 'stopped'],
])('a tick %i ms into a 15-minute timer gives the status %s', (now, expectedStatus) => {
  expect(reduceSession(15, [createTick(now)]).status).toBe(expectedStatus);
});

test('continuous play is still playing after 100 hours', () => {
  expect(reduceSession('continuous', [createTick(100 * HOUR_MS)]).status).toBe('playing');
});

test('Stop closes the session and its segments at the time of the tap', () => {
  expect(reduceSession(15, [createTick(MINUTE_MS), createStop(MINUTE_MS + 400)])).toMatchObject({
    status: 'stopped',
    session: { endedAt: MINUTE_MS + 400, endReason: 'user', segments: [{ endedAt: MINUTE_MS + 400 }] },
  });
});

test('Stop during the fade keeps its own end reason', () => {
  expect(
    reduceSession(15, [createTick(15 * MINUTE_MS), createStop(15 * MINUTE_MS + SECOND_MS)]),
  ).toMatchObject({
    session: { endReason: 'user', endedAt: 15 * MINUTE_MS + SECOND_MS },
  });
});

test.each([
  [4999, 'idle'],
  [5000, 'stopped'],
])('Stop after %i ms gives the status %s', (now, expectedStatus) => {
  expect(reduceSession(15, [createTick(4000), createStop(now)]).status).toBe(expectedStatus);
});

test('Stop long after the last tick ends the session at that tick, as interrupted', () => {
  expect(reduceSession('continuous', [createTick(HOUR_MS), createStop(8 * HOUR_MS)])).toMatchObject({
    session: { endReason: 'interrupted', endedAt: HOUR_MS },
  });
});

test('a second Stop does not change the ended session', () => {
  const state = reduceSession(15, [createTick(MINUTE_MS), createStop(MINUTE_MS)]);

  expect(reducePlayback(state, createStop(2 * MINUTE_MS))).toBe(state);
});

test('closing the summary returns to idle', () => {
  const state = reduceSession(15, [createTick(MINUTE_MS), createStop(MINUTE_MS), { type: 'summaryClosed' }]);

  expect(state).toEqual({ status: 'idle' });
});

test('a clock that was set back does not end the session before its last heartbeat', () => {
  expect(
    reduceSession('continuous', [createTick(10 * MINUTE_MS), createTick(-HOUR_MS), createStop(-HOUR_MS)]),
  ).toMatchObject({
    session: { endedAt: 10 * MINUTE_MS },
  });
});
