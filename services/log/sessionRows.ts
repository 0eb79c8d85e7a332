import {
  type EndReason,
  getSegmentSeconds,
  getSessionSeconds,
  type Session,
  type SoundSegment,
} from '@/domain/session';
import type { SoundId } from '@/domain/sound';

import type { Database } from '../ports';

interface SessionRow {
  id: string;
  started_at: string;
  last_heartbeat_at: string;
  ended_at: string | null;
  end_reason: EndReason | null;
  timer_minutes: number | null;
}

interface SegmentRow {
  id: string;
  sound_id: SoundId;
  started_at: string;
  ended_at: string | null;
}

/** UTC timestamps of one length, so that their text order is their time order. */
export function formatTimestamp(time: number): string {
  return new Date(time).toISOString();
}

export async function upsertSession(
  database: Database,
  session: Session,
  { isSummaryPending }: { isSummaryPending: boolean },
): Promise<void> {
  await database.runAsync(
    `INSERT INTO sessions (id, started_at, last_heartbeat_at, ended_at, end_reason, timer_minutes,
                           total_seconds, is_summary_pending)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       last_heartbeat_at = excluded.last_heartbeat_at,
       ended_at = excluded.ended_at,
       end_reason = excluded.end_reason,
       timer_minutes = excluded.timer_minutes,
       total_seconds = excluded.total_seconds,
       is_summary_pending = excluded.is_summary_pending`,
    [
      session.id,
      formatTimestamp(session.startedAt),
      formatTimestamp(session.lastHeartbeatAt),
      session.endedAt === null ? null : formatTimestamp(session.endedAt),
      session.endReason,
      session.timerMinutes,
      getSessionSeconds(session),
      Number(isSummaryPending),
    ],
  );
}

/** Writes `segments` in one statement, so a heartbeat costs the same for any number of sounds. */
export async function upsertSegments(
  database: Database,
  session: Session,
  segments: SoundSegment[],
): Promise<void> {
  const rows = segments.map((segment) => ({
    id: segment.id,
    soundId: segment.soundId,
    startedAt: formatTimestamp(segment.startedAt),
    endedAt: segment.endedAt === null ? null : formatTimestamp(segment.endedAt),
    seconds: getSegmentSeconds(session, segment),
  }));
  await database.runAsync(
    `INSERT INTO sound_segments (session_id, id, sound_id, started_at, ended_at, seconds)
     SELECT ?, value ->> 'id', value ->> 'soundId', value ->> 'startedAt', value ->> 'endedAt',
            value ->> 'seconds'
     FROM json_each(?)
     WHERE true -- Without a WHERE clause, SQLite parses ON as the start of a join condition.
     ON CONFLICT (id) DO UPDATE SET ended_at = excluded.ended_at, seconds = excluded.seconds`,
    [session.id, JSON.stringify(rows)],
  );
}

/** The foreign key deletes the session's segments. */
export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

/** `secure_delete` zeroes the rows in the file. */
export async function deleteAllSessions(database: Database): Promise<void> {
  await database.withTransactionAsync(() =>
    database.execAsync('DELETE FROM sound_totals; DELETE FROM sound_segments; DELETE FROM sessions;'),
  );
}

/** Removes the copies of deleted rows that the write-ahead log still holds. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.execAsync('PRAGMA wal_checkpoint(TRUNCATE);');
}

export function selectOpenSessions(database: Database): Promise<Session[]> {
  return selectSessions(database, 'SELECT * FROM sessions WHERE ended_at IS NULL');
}

/** Only the last inserted session qualifies: a later session supersedes an unseen summary. */
export async function selectPendingSummary(database: Database): Promise<Session | undefined> {
  const [session] = await selectSessions(
    database,
    'SELECT * FROM sessions WHERE rowid = (SELECT MAX(rowid) FROM sessions) AND is_summary_pending',
  );
  return session;
}

async function selectSessions(database: Database, sql: string): Promise<Session[]> {
  const rows = await database.getAllAsync<SessionRow>(sql, []);
  return Promise.all(
    rows.map(async (row) => ({
      id: row.id,
      startedAt: Date.parse(row.started_at),
      lastHeartbeatAt: Date.parse(row.last_heartbeat_at),
      endedAt: row.ended_at === null ? null : Date.parse(row.ended_at),
      endReason: row.end_reason,
      timerMinutes: row.timer_minutes,
      segments: await selectSegments(database, row.id),
    })),
  );
}

async function selectSegments(database: Database, sessionId: string): Promise<SoundSegment[]> {
  const rows = await database.getAllAsync<SegmentRow>(
    'SELECT * FROM sound_segments WHERE session_id = ? ORDER BY started_at',
    [sessionId],
  );
  return rows.map((row) => ({
    id: row.id,
    soundId: row.sound_id,
    startedAt: Date.parse(row.started_at),
    endedAt: row.ended_at === null ? null : Date.parse(row.ended_at),
  }));
}
