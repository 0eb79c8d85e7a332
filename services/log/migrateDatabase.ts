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
   CREATE INDEX sessions_by_heartbeat ON sessions (last_heartbeat_at, started_at);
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

   -- Triggers keep the all-time totals, so that reading them does not scan the log.
   CREATE TABLE all_time_total (seconds INTEGER NOT NULL);
   INSERT INTO all_time_total VALUES (0);
   CREATE TRIGGER session_inserted AFTER INSERT ON sessions BEGIN
     UPDATE all_time_total SET seconds = seconds + NEW.total_seconds;
   END;
   CREATE TRIGGER session_updated AFTER UPDATE ON sessions BEGIN
     UPDATE all_time_total SET seconds = seconds + NEW.total_seconds - OLD.total_seconds;
   END;
   CREATE TRIGGER session_deleted AFTER DELETE ON sessions BEGIN
     UPDATE all_time_total SET seconds = seconds - OLD.total_seconds;
   END;

   CREATE TABLE sound_totals (sound_id TEXT PRIMARY KEY, seconds INTEGER NOT NULL);
   CREATE TRIGGER segment_inserted AFTER INSERT ON sound_segments BEGIN
     INSERT INTO sound_totals VALUES (NEW.sound_id, NEW.seconds)
     ON CONFLICT (sound_id) DO UPDATE SET seconds = seconds + NEW.seconds;
   END;
   CREATE TRIGGER segment_updated AFTER UPDATE ON sound_segments BEGIN
     UPDATE sound_totals SET seconds = seconds + NEW.seconds - OLD.seconds WHERE sound_id = NEW.sound_id;
   END;
   CREATE TRIGGER segment_deleted AFTER DELETE ON sound_segments BEGIN
     UPDATE sound_totals SET seconds = seconds - OLD.seconds WHERE sound_id = OLD.sound_id;
   END;`,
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
