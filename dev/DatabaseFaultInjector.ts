import type { Database } from '@/services/ports';

export type DatabaseMode = 'success' | 'failure' | 'unresponsive';

/** Makes the statements of a real database fail or never finish. */
export class DatabaseFaultInjector {
  mode: DatabaseMode = 'success';

  wrapDatabase(database: Database): Database {
    return {
      execAsync: (sql) => this.runStatement(() => database.execAsync(sql)),
      runAsync: (sql, params) => this.runStatement(() => database.runAsync(sql, params)),
      getAllAsync: (sql, params) => this.runStatement(() => database.getAllAsync(sql, params)),
      withTransactionAsync: (task) => database.withTransactionAsync(task),
    };
  }

  private async runStatement<Result>(execute: () => Promise<Result>): Promise<Result> {
    if (this.mode === 'failure') throw new Error('Injected database failure');
    return this.mode === 'unresponsive' ? new Promise(() => {}) : execute();
  }
}
