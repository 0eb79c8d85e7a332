import type { TestPhone } from './TestPhone';

const getSecondsBetween = (start: string, end: string) => (Date.parse(end) - Date.parse(start)) / 1000;

function expectTotalsToMatchRows({ database }: TestPhone) {
  expect(database.selectRows('SELECT seconds FROM all_time_total')).toEqual(
    database.selectRows('SELECT TOTAL(total_seconds) AS seconds FROM sessions'),
  );
  expect(database.selectRows('SELECT * FROM sound_totals WHERE seconds != 0 ORDER BY sound_id')).toEqual(
    database.selectRows(
      `SELECT sound_id, SUM(seconds) AS seconds FROM sound_segments
       WHERE seconds != 0 GROUP BY sound_id ORDER BY sound_id`,
    ),
  );
}

/** Asserts the rules that hold for the stored log after every committed transaction. */
export function expectConsistentLog(phone: TestPhone) {
  const sessions = phone.listSessions();
  expect(sessions.filter((session) => session.ended_at === null).length).toBeLessThanOrEqual(1);
  expect(phone.database.selectRows('PRAGMA foreign_key_check')).toEqual([]);
  expectTotalsToMatchRows(phone);

  for (const session of sessions) {
    expect(session.total_seconds).toBe(
      Math.floor(getSecondsBetween(session.started_at, session.last_heartbeat_at)),
    );

    const segments = phone.listSegments().filter((segment) => segment.session_id === session.id);
    for (const segment of segments) {
      const segmentEnd = segment.ended_at ?? session.last_heartbeat_at;
      const times = [session.started_at, segment.started_at, segmentEnd, session.last_heartbeat_at];
      expect(times).toEqual(times.toSorted());
    }
    // At least one sound plays for the whole of a session.
    expect(segments.reduce((sum, { seconds }) => sum + seconds, 0)).toBeGreaterThanOrEqual(
      session.total_seconds,
    );
    expect(segments.some((segment) => segment.ended_at === null)).toBe(session.ended_at === null);
  }
}
