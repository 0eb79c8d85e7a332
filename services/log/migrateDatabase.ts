import type { Database } from '../ports';

/** The migration at index N takes `user_version` from N to N + 1. Append only. */
const MIGRATIONS = [
  `CREATE TABLE sessions (
     id TEXT PRIMARY KEY,
     started_at TEXT NOT NULL,
     last_heartbeat_at TEXT NOT NULL,
     ended_at TEXT,
     end_reason TEXT,
     timer_minutes INTEGER,
     total_seconds INTEGER NOT NULL,
     is_summary_pending INTEGER NOT NULL
   );
   CREATE INDEX sessions_by_heartbeat ON sessions (last_heartbeat_at, started_at, total_seconds);
   CREATE INDEX open_sessions ON sessions (ended_at) WHERE ended_at IS NULL;

   CREATE TABLE sound_segments (
     id TEXT PRIMARY KEY,
     session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
     sound_id TEXT NOT NULL,
     started_at TEXT NOT NULL,
     ended_at TEXT,
     seconds INTEGER NOT NULL
   );
   CREATE INDEX segments_by_session ON sound_segments (session_id);
   CREATE INDEX segments_by_sound ON sound_segments (sound_id, seconds);`,
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: storedVersion }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`);
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
