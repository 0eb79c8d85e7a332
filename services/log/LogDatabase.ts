import { createTaskQueue } from '@/utils/taskQueue';

import type { Database } from '../ports';
import { migrateDatabase } from './migrateDatabase';
import { recoverOpenSessions } from './recoverOpenSessions';

/**
 * The connection to the listening log. Operations run one at a time, because expo-sqlite's
 * `withTransactionAsync` does not isolate concurrent calls. The first operation opens, migrates and recovers
 * the database; if that fails, the next one tries again.
 */
export class LogDatabase {
  private database: Database | null = null;
  private isPrepared = false;
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly openDatabase: () => Promise<Database>) {}

  runOperation<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      this.database ??= await this.openDatabase();
      if (!this.isPrepared) await prepareDatabase(this.database);
      this.isPrepared = true;
      return operation(this.database);
    });
  }
}

async function prepareDatabase(database: Database): Promise<void> {
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  await migrateDatabase(database);
  await database.withTransactionAsync(() => recoverOpenSessions(database));
}
