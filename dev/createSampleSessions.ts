import dayjs from 'dayjs';

import { createSession, type EndReason, endSession, type Session, updateSegments } from '@/domain/session';
import type { SoundId } from '@/domain/sound';
import { TIMER_CHOICES } from '@/domain/timer';
import { createRandom } from '@/utils/random';

const SEED = 35;
const START_HOURS = [22, 14, 1];
const SESSION_PROBABILITY = 0.8;
const TIMER_MINUTES = TIMER_CHOICES.filter((choice) => choice !== 'continuous');
const END_REASONS: EndReason[] = ['timer', 'timer', 'timer', 'user', 'user', 'notification', 'interrupted'];
const SOUND_SETS: SoundId[][] = [
  ['rain', 'brown'],
  ['rain', 'brown'],
  ['rain'],
  ['rain', 'campfire'],
  ['waves', 'wind'],
  ['campfire', 'waves'],
  ['waves', 'white'],
  ['pink'],
];

/** Returns up to three ended sessions for each of the `dayCount` days up to `now`, oldest first. */
export function createSampleSessions(dayCount: number, now: number, createId: () => string): Session[] {
  const getRandom = createRandom(SEED);
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(getRandom() * items.length)];

  function createSampleSession(startedAt: number): Session {
    const timerMinutes = pickItem(TIMER_MINUTES);
    const endReason = pickItem(END_REASONS);
    const seconds =
      endReason === 'timer' ? timerMinutes * 60 + 4 : Math.round(timerMinutes * (20 + getRandom() * 40));
    const segments = pickItem(SOUND_SETS).map((soundId) => ({ id: createId(), soundId }));
    const session = updateSegments(
      createSession(createId(), timerMinutes, startedAt),
      segments,
      [],
      startedAt,
    );
    return endSession(session, endReason, startedAt + seconds * 1000);
  }

  // Generated newest first, so that the recent sessions are the same for any dayCount.
  return Array.from({ length: dayCount }, (_, index) => dayjs(now).subtract(index, 'day'))
    .flatMap((day) => START_HOURS.map((hour) => day.hour(hour)))
    .flatMap((hour) =>
      getRandom() < SESSION_PROBABILITY ? createSampleSession(hour.minute(getRandom() * 60).valueOf()) : [],
    )
    .filter((session) => session.lastHeartbeatAt <= now)
    .reverse();
}
