import {
  type CalendarTotals,
  computeCalendarTotals,
  getChartStart,
  type ListeningHistory,
  type RecentSession,
} from '@/domain/history';
import type { EndReason, SoundTotal } from '@/domain/session';

import type { Database } from '../ports';
import { formatTimestamp } from './sessionRows';

const RECENT_SESSION_COUNT = 10;

interface RecentSessionRow {
  id: string;
  started_at: string;
  total_seconds: number;
  end_reason: EndReason | null;
  sound_ids: string;
}

/** The number of rows read does not grow with the age of the log. */
export async function selectHistory(database: Database, now: number): Promise<ListeningHistory> {
  return {
    ...(await selectCalendarTotals(database, now)),
    readAt: now,
    allTimeSeconds: await selectAllTimeSeconds(database),
    soundTotals: await selectSoundTotals(database),
    recentSessions: await selectRecentSessions(database),
  };
}

export async function selectCalendarTotals(database: Database, now: number): Promise<CalendarTotals> {
  const rows = await database.getAllAsync<{ started_at: string; last_heartbeat_at: string }>(
    'SELECT started_at, last_heartbeat_at FROM sessions WHERE last_heartbeat_at > ?',
    [formatTimestamp(getChartStart(now))],
  );
  const sessionRanges = rows.map((row) => ({
    start: Date.parse(row.started_at),
    end: Date.parse(row.last_heartbeat_at),
  }));
  return computeCalendarTotals(sessionRanges, now);
}

async function selectAllTimeSeconds(database: Database): Promise<number> {
  const [{ seconds }] = await database.getAllAsync<{ seconds: number }>(
    'SELECT seconds FROM all_time_total',
    [],
  );
  return seconds;
}

function selectSoundTotals(database: Database): Promise<SoundTotal[]> {
  return database.getAllAsync<SoundTotal>(
    'SELECT sound_id AS soundId, seconds FROM sound_totals WHERE seconds > 0 ORDER BY seconds DESC, sound_id',
    [],
  );
}

async function selectRecentSessions(database: Database): Promise<RecentSession[]> {
  const rows = await database.getAllAsync<RecentSessionRow>(
    `SELECT id, started_at, total_seconds, end_reason,
       (SELECT json_group_array(DISTINCT sound_id) FROM sound_segments WHERE session_id = sessions.id)
         AS sound_ids
     FROM sessions
     ORDER BY last_heartbeat_at DESC, started_at DESC
     LIMIT ?`,
    [RECENT_SESSION_COUNT],
  );
  return rows.map((row) => ({
    id: row.id,
    startedAt: Date.parse(row.started_at),
    totalSeconds: row.total_seconds,
    endReason: row.end_reason,
    soundIds: JSON.parse(row.sound_ids),
  }));
}
