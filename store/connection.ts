import pLimit from 'p-limit';
import type { Sql, SqlValue } from '@/device/sql';

/** The one connection, behind one queue, so that no query ever joins another's transaction. */
export class Connection {
  private readonly queue = pLimit(1);

  constructor(private readonly sql: Sql) {}

  /** Holds the write lock for the length of the task, which must use only the `sql` it is given. */
  exclusive<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.queue(task, this.sql);
  }

  all<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.exclusive((sql) => sql.all<Row>(statement, parameters));
  }

  run(statement: string, parameters?: SqlValue[]): Promise<void> {
    return this.exclusive((sql) => sql.run(statement, parameters));
  }
}

export async function inTransaction(sql: Sql, task: () => Promise<void>): Promise<void> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    await task();
    await sql.exec('COMMIT');
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and a second ROLLBACK's error would hide the cause.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
