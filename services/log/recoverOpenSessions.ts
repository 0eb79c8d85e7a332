import { endSession, isBelowMinimumLength } from '@/domain/session';

import type { Database } from '../ports';
import { deleteSession, selectOpenSessions, upsertSegments, upsertSession } from './sessionRows';

/** Ends each session that an earlier process left open, at its last heartbeat. */
export async function recoverOpenSessions(database: Database): Promise<void> {
  for (const openSession of await selectOpenSessions(database)) {
    const session = endSession(openSession, 'interrupted', openSession.lastHeartbeatAt);
    if (isBelowMinimumLength(session)) {
      await deleteSession(database, session.id);
    } else {
      await upsertSession(database, session, { isSummaryPending: false });
      await upsertSegments(database, session, session.segments);
    }
  }
}
