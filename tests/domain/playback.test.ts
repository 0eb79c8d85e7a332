import { IDLE_PLAYBACK, type PlaybackEvent, reducePlayback } from '@/domain/playback';
import { createTimer, type TimerChoice } from '@/domain/timer';

import { HOUR, MINUTE, SECOND } from '../support/time';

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
  [15 * MINUTE - 1, 'playing'],
  [15 * MINUTE, 'fading'],
  [15 * MINUTE + 3999, 'fading'],
  [15 * MINUTE + 4000, 'stopped'],
])('a tick %i ms into a 15-minute timer gives the status %s', (now, expectedStatus) => {
  expect(reduceSession(15, [createTick(now)]).status).toBe(expectedStatus);
});

test('continuous play is still playing after 100 hours', () => {
  expect(reduceSession('continuous', [createTick(100 * HOUR)]).status).toBe('playing');
});

test('Stop closes the session and its segments at the time of the tap', () => {
  expect(reduceSession(15, [createTick(MINUTE), createStop(MINUTE + 400)])).toMatchObject({
    status: 'stopped',
    session: { endedAt: MINUTE + 400, endReason: 'user', segments: [{ endedAt: MINUTE + 400 }] },
  });
});

test('Stop during the fade keeps its own end reason', () => {
  expect(reduceSession(15, [createTick(15 * MINUTE), createStop(15 * MINUTE + SECOND)])).toMatchObject({
    session: { endReason: 'user', endedAt: 15 * MINUTE + SECOND },
  });
});

test.each([
  [4999, 'idle'],
  [5000, 'stopped'],
])('Stop after %i ms gives the status %s', (now, expectedStatus) => {
  expect(reduceSession(15, [createTick(4000), createStop(now)]).status).toBe(expectedStatus);
});

test('Stop long after the last tick ends the session at that tick, as interrupted', () => {
  expect(reduceSession('continuous', [createTick(HOUR), createStop(8 * HOUR)])).toMatchObject({
    session: { endReason: 'interrupted', endedAt: HOUR },
  });
});

test('a second Stop does not change the ended session', () => {
  const state = reduceSession(15, [createTick(MINUTE), createStop(MINUTE)]);

  expect(reducePlayback(state, createStop(2 * MINUTE))).toBe(state);
});

test('closing the summary returns to idle', () => {
  const state = reduceSession(15, [createTick(MINUTE), createStop(MINUTE), { type: 'summaryClosed' }]);

  expect(state).toEqual({ status: 'idle' });
});

test('a clock that was set back does not end the session before its last heartbeat', () => {
  expect(
    reduceSession('continuous', [createTick(10 * MINUTE), createTick(-HOUR), createStop(-HOUR)]),
  ).toMatchObject({
    session: { endedAt: 10 * MINUTE },
  });
});
