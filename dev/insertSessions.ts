import type { Session } from '@/domain/session';
import type { LogDatabase } from '@/services/log/LogDatabase';
import { upsertSegments, upsertSession } from '@/services/log/sessionRows';

export function insertSessions(logDatabase: LogDatabase, sessions: Session[]): Promise<void> {
  return logDatabase.runOperation((database) =>
    database.withTransactionAsync(async () => {
      for (const session of sessions) {
        await upsertSession(database, session, { isSummaryPending: false });
        await upsertSegments(database, session, session.segments);
      }
    }),
  );
}
