export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Sql {
  all<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  exec(script: string): Promise<void>;
}
