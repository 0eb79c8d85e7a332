import {
  createSession,
  type EndReason,
  endSession,
  isBelowMinimumLength,
  type NewSegment,
  type Session,
  updateSegments,
} from './session';
import type { SoundId } from './sound';
import { getFadeEnd, type SleepTimer } from './timer';

export const TICK_INTERVAL_MS = 1000;
/** Audio that has sent no tick for this long has stopped. */
export const TICK_TIMEOUT_MS = 5000;
const HEARTBEAT_INTERVAL_MS = 30_000;

export interface ActivePlayback {
  status: 'playing' | 'fading';
  session: Session;
  timer: SleepTimer | null;
  lastTickAt: number;
}

/** `starting` lasts from Play to the first sound, and `stopped` until the summary closes. */
export type PlaybackState =
  { status: 'idle' | 'starting' } | ActivePlayback | { status: 'stopped'; session: Session };

export type StopReason = Exclude<EndReason, 'timer'>;

type SessionEvent = { now: number } & (
  | { type: 'ticked' }
  | { type: 'soundsChanged'; newSegments: NewSegment[]; stoppedSoundIds: SoundId[] }
  | { type: 'timerChanged'; timer: SleepTimer | null }
  | { type: 'stopRequested'; reason: StopReason }
);

export type PlaybackEvent =
  | { type: 'startRequested' }
  | { type: 'started'; now: number; sessionId: string; newSegments: NewSegment[]; timer: SleepTimer | null }
  | SessionEvent
  | { type: 'tickTimedOut' }
  | { type: 'summaryRestored'; session: Session }
  | { type: 'summaryClosed' };

export const IDLE_PLAYBACK: PlaybackState = { status: 'idle' };

export function isActive(state: PlaybackState): state is ActivePlayback {
  return state.status === 'playing' || state.status === 'fading';
}

export function isStartingOrActive(state: PlaybackState): boolean {
  return state.status === 'starting' || isActive(state);
}

export function getTimer(state: PlaybackState): SleepTimer | null {
  return isActive(state) ? state.timer : null;
}

/** Returns `state` itself when `event` does not apply to it. */
export function reducePlayback(state: PlaybackState, event: PlaybackEvent): PlaybackState {
  switch (event.type) {
    case 'startRequested':
      return state.status === 'idle' ? { status: 'starting' } : state;
    case 'started': {
      if (state.status !== 'starting') return state;
      const { now, sessionId, newSegments, timer } = event;
      const emptySession = createSession(sessionId, timer?.minutes ?? null, now);
      const session = updateSegments(emptySession, newSegments, [], now);
      return { status: 'playing', session, timer, lastTickAt: now };
    }
    case 'tickTimedOut':
      return isActive(state) ? endAtLastTick(state) : state;
    case 'summaryRestored':
      return state.status === 'idle' ? { status: 'stopped', session: event.session } : state;
    case 'summaryClosed':
      return state.status === 'stopped' ? IDLE_PLAYBACK : state;
    default:
      if (state.status === 'starting' && event.type === 'stopRequested') return IDLE_PLAYBACK;
      return isActive(state) ? reduceSessionEvent(state, event) : state;
  }
}

function reduceSessionEvent(state: ActivePlayback, event: SessionEvent): PlaybackState {
  if (event.type === 'ticked') return reduceTick(state, event.now);
  // Audio that died in the background is first noticed here, and its silence is not listening time.
  if (event.now - state.lastTickAt > TICK_TIMEOUT_MS) return endAtLastTick(state);

  switch (event.type) {
    case 'soundsChanged': {
      const time = clampToSession(state, event.now);
      return {
        ...state,
        session: updateSegments(state.session, event.newSegments, event.stoppedSoundIds, time),
      };
    }
    case 'timerChanged': {
      const session = { ...state.session, timerMinutes: event.timer?.minutes ?? null };
      return { ...state, status: 'playing', timer: event.timer, session };
    }
    case 'stopRequested':
      return endPlayback(state, event.reason, event.now);
  }
}

function reduceTick(state: ActivePlayback, now: number): PlaybackState {
  const { session, timer } = state;
  if (timer && now >= getFadeEnd(timer)) return endPlayback(state, 'timer', now);

  // It is due when the next tick would be too late, so that a kill loses at most the interval.
  const isHeartbeatDue = now + TICK_INTERVAL_MS > session.lastHeartbeatAt + HEARTBEAT_INTERVAL_MS;
  return {
    status: timer && now >= timer.endsAt ? 'fading' : 'playing',
    session: isHeartbeatDue ? { ...session, lastHeartbeatAt: now } : session,
    timer,
    lastTickAt: now,
  };
}

function endAtLastTick(state: ActivePlayback): PlaybackState {
  return endPlayback(state, 'interrupted', state.lastTickAt);
}

function endPlayback(state: ActivePlayback, reason: EndReason, now: number): PlaybackState {
  const session = endSession(state.session, reason, clampToSession(state, now));
  return isBelowMinimumLength(session) ? IDLE_PLAYBACK : { status: 'stopped', session };
}

/** Limits `now` to the end of the fade, and to the last heartbeat in case the clock was set back. */
function clampToSession({ session, timer }: ActivePlayback, now: number): number {
  return Math.max(session.lastHeartbeatAt, timer ? Math.min(now, getFadeEnd(timer)) : now);
}
