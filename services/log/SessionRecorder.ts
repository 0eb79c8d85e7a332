import { isActive, type PlaybackState } from '@/domain/playback';
import type { Session, SoundSegment } from '@/domain/session';

import type { Database } from '../ports';
import type { ServiceContext } from '../ServiceContext';
import type { LogDatabase } from './LogDatabase';
import {
  deleteAllSessions,
  deleteSession,
  truncateWriteAheadLog,
  upsertSegments,
  upsertSession,
} from './sessionRows';

type Write = (database: Database) => Promise<void>;

function getSession(state: PlaybackState): Session | null {
  return 'session' in state ? state.session : null;
}

/** Writes each change of the current session to the log. Playback never waits for it. */
export class SessionRecorder {
  /** The latest uncommitted write of each session, by session ID. It supersedes every earlier one. */
  private readonly pendingWrites = new Map<string, Write>();
  /** A closed segment never changes, so it is written only until one write of it commits. */
  private readonly storedClosedSegments = new WeakSet<SoundSegment>();

  constructor(
    private readonly context: ServiceContext,
    private readonly logDatabase: LogDatabase,
  ) {
    context.stores.playback.subscribe((current, previous) => this.recordChange(current, previous));
    context.stores.app.subscribe(() => void this.flushWrites());
  }

  /** Runs the pending writes, including those that failed before. */
  async flushWrites(): Promise<void> {
    await Promise.all([...this.pendingWrites].map(([sessionId, write]) => this.runWrite(sessionId, write)));
  }

  async clearHistory(): Promise<void> {
    const { status } = this.context.stores.playback.getState();
    if (status !== 'idle') throw new Error(`clearHistory requires status "idle", received "${status}"`);
    const pendingSessionIds = [...this.pendingWrites.keys()];
    await this.logDatabase.runOperation(async (database) => {
      await deleteAllSessions(database);
      for (const sessionId of pendingSessionIds) this.pendingWrites.delete(sessionId);
      this.publishCommit(pendingSessionIds);
      await truncateWriteAheadLog(database);
    });
  }

  private recordChange(current: PlaybackState, previous: PlaybackState): void {
    const session = getSession(current);
    const wasReadFromLog = previous.status === 'idle';
    if (session === getSession(previous) || wasReadFromLog) return;
    if (session) {
      this.scheduleSave(session, { isSummaryPending: current.status === 'stopped' });
    } else if (previous.status === 'stopped') {
      this.scheduleSave(previous.session, { isSummaryPending: false });
    } else if (isActive(previous)) {
      // The session ended below the minimum length.
      this.pendingWrites.set(previous.session.id, (database) => deleteSession(database, previous.session.id));
    }
    void this.flushWrites();
  }

  /** The write is an upsert of the whole session, so it also repairs any earlier write that failed. */
  private scheduleSave(session: Session, { isSummaryPending }: { isSummaryPending: boolean }): void {
    this.pendingWrites.set(session.id, async (database) => {
      const segments = session.segments.filter((segment) => !this.storedClosedSegments.has(segment));
      await database.withTransactionAsync(async () => {
        await upsertSession(database, session, { isSummaryPending });
        await upsertSegments(database, session, segments);
      });
      for (const segment of segments) {
        if (segment.endedAt !== null) this.storedClosedSegments.add(segment);
      }
    });
  }

  private async runWrite(sessionId: string, write: Write): Promise<void> {
    const { stores, errorReporter, logError } = this.context;
    const isPending = (): boolean => this.pendingWrites.get(sessionId) === write;
    try {
      await this.logDatabase.runOperation(async (database) => {
        if (!isPending()) return;
        await write(database);
        if (isPending()) this.pendingWrites.delete(sessionId);
        this.publishCommit([sessionId]);
      });
    } catch (error) {
      const { unsavedSessionIds } = stores.log.getState();
      if (unsavedSessionIds.includes(sessionId)) return;
      stores.log.setState({ unsavedSessionIds: [...unsavedSessionIds, sessionId] });
      // The summary has its own message for an unsaved session.
      if (stores.playback.getState().status === 'stopped') logError(error);
      else errorReporter.reportError('recordSaveFailed', error);
    }
  }

  private publishCommit(sessionIds: string[]): void {
    this.context.stores.log.setState(({ revision, unsavedSessionIds }) => ({
      revision: revision + 1,
      unsavedSessionIds: unsavedSessionIds.filter((sessionId) => !sessionIds.includes(sessionId)),
    }));
  }
}
