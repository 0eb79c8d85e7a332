import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, SqlValue } from '@/services/ports';

/** Real SQLite, in memory, behind expo-sqlite's interface. */
export class MemoryDatabase implements Database {
  private isInTransaction = false;

  private constructor(readonly sqlite: SqlJsDatabase) {}

  static async open(fileBytes?: Uint8Array) {
    return new MemoryDatabase(new (await initSqlJs()).Database(fileBytes));
  }

  selectRows<Row = Record<string, any>>(sql: string, params: SqlValue[] = []): Row[] {
    const [result] = this.sqlite.exec(sql, params);
    if (!result) return [];
    return result.values.map(
      (values) => Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
    );
  }

  async execAsync(sql: string) {
    this.sqlite.exec(sql);
  }

  async runAsync(sql: string, params: SqlValue[]) {
    this.sqlite.run(sql, params);
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[]) {
    return this.selectRows<Row>(sql, params);
  }

  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await this.execAsync('BEGIN');
      this.isInTransaction = true;
      await task();
      await this.execAsync('COMMIT');
      this.isInTransaction = false;
    } finally {
      this.rollBackOpenTransaction();
    }
  }

  rollBackOpenTransaction() {
    if (this.isInTransaction) this.sqlite.exec('ROLLBACK');
    this.isInTransaction = false;
  }
}
