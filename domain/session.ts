import { sortForTitle, type SoundId } from './sound';
import { getOverlapSeconds, type TimeRange } from './timeRange';

const MIN_SESSION_SECONDS = 5;

export type EndReason = 'user' | 'timer' | 'notification' | 'interrupted';

export interface SoundSegment {
  id: string;
  soundId: SoundId;
  startedAt: number;
  endedAt: number | null;
}

export type NewSegment = Pick<SoundSegment, 'id' | 'soundId'>;

export interface Session {
  id: string;
  startedAt: number;
  /** The end of the recorded time. It never decreases, and equals `endedAt` once the session has ended. */
  lastHeartbeatAt: number;
  endedAt: number | null;
  endReason: EndReason | null;
  /** The last timer choice; null for continuous play. */
  timerMinutes: number | null;
  segments: SoundSegment[];
}

export interface SoundTotal {
  soundId: SoundId;
  seconds: number;
}

export function createSession(id: string, timerMinutes: number | null, time: number): Session {
  return {
    id,
    startedAt: time,
    lastHeartbeatAt: time,
    endedAt: null,
    endReason: null,
    timerMinutes,
    segments: [],
  };
}

export function getPlayingSoundIds(session: Session): SoundId[] {
  return session.segments.filter(({ endedAt }) => endedAt === null).map(({ soundId }) => soundId);
}

/** Closes the open segments of `stoppedSoundIds` and opens `newSegments`, at `time`. */
export function updateSegments(
  session: Session,
  newSegments: NewSegment[],
  stoppedSoundIds: SoundId[],
  time: number,
): Session {
  const existingSegments = session.segments.map((segment) =>
    segment.endedAt === null && stoppedSoundIds.includes(segment.soundId)
      ? { ...segment, endedAt: time }
      : segment,
  );
  const openedSegments = newSegments.map((segment) => ({ ...segment, startedAt: time, endedAt: null }));
  return { ...session, lastHeartbeatAt: time, segments: [...existingSegments, ...openedSegments] };
}

export function endSession(session: Session, endReason: EndReason, time: number): Session {
  return { ...updateSegments(session, [], getPlayingSoundIds(session), time), endedAt: time, endReason };
}

export function getRecordedRange(session: Session): TimeRange {
  return { start: session.startedAt, end: session.lastHeartbeatAt };
}

export function getSessionSeconds(session: Session): number {
  return Math.floor((session.lastHeartbeatAt - session.startedAt) / 1000);
}

export function getSegmentSeconds(session: Session, segment: SoundSegment): number {
  const segmentRange = { start: segment.startedAt, end: segment.endedAt ?? session.lastHeartbeatAt };
  return getOverlapSeconds(getRecordedRange(session), segmentRange);
}

export function isBelowMinimumLength(session: Session): boolean {
  return getSessionSeconds(session) < MIN_SESSION_SECONDS;
}

/** Returns the time of each sound that played in `session`, from most to least. */
export function getSoundTotals(session: Session): SoundTotal[] {
  return sortForTitle(session.segments.map(({ soundId }) => soundId))
    .map((soundId) => ({
      soundId,
      seconds: session.segments
        .filter((segment) => segment.soundId === soundId)
        .reduce((sum, segment) => sum + getSegmentSeconds(session, segment), 0),
    }))
    .sort((first, second) => second.seconds - first.seconds);
}
