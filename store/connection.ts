import pLimit from 'p-limit';
import type { Sql, SqlValue } from '@/device/sql';

/** The one connection, behind one queue, so that no query ever joins another's transaction. */
export class Connection {
  private readonly queue = pLimit(1);

  constructor(private readonly sql: Sql) {}

  /** Holds the write lock for the length of the task, which must use only the `sql` it is given. */
  exclusive<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.queue(() => endFailedTransaction(this.sql).then(() => task(this.sql)));
  }

  all<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.exclusive((sql) => sql.all<Row>(statement, parameters));
  }

  run(statement: string, parameters?: SqlValue[]): Promise<void> {
    return this.exclusive((sql) => sql.run(statement, parameters));
  }
}

const inDoubt = new WeakSet<Sql>();

/** Rejects for as long as a failed transaction may still be open, so that its rows are never taken for saved. */
export async function endFailedTransaction(sql: Sql): Promise<void> {
  if (!inDoubt.has(sql)) return;
  // ROLLBACK also fails when SQLite has rolled back by itself, as on a full disk. BEGIN tells the two apart.
  await sql.exec('ROLLBACK').catch(() => sql.exec('BEGIN; ROLLBACK'));
  inDoubt.delete(sql);
}

export async function inTransaction(sql: Sql, task: () => Promise<void>): Promise<void> {
  try {
    await sql.run('BEGIN IMMEDIATE');
    await task();
    await sql.run('COMMIT');
  } catch (error) {
    inDoubt.add(sql);
    // Its error would hide the cause, and the next task tries again.
    await endFailedTransaction(sql).catch(() => undefined);
    throw error;
  }
}
