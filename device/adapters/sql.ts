import type * as ExpoSqlite from 'expo-sqlite';
import type { Sql, SqlValue } from '@/device/sql';

export async function openExpoSql(library: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>): Promise<Sql> {
  // A second try would otherwise share the first one's connection, which Android closes when that is collected.
  const database = await library.openDatabaseAsync('sealbook.db', { useNewConnection: true });
  // The app has a few dozen statements. Keeping them prepared halves its calls into native code.
  const prepared = new Map<string, ExpoSqlite.SQLiteStatement>();

  async function all<Row>(text: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = prepared.get(text) ?? (await database.prepareAsync(text));
    prepared.set(text, statement);
    try {
      return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
      // SQLite reports a statement's last error again when it is reset or finalized.
      prepared.delete(text);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    all,
    run: async (text, parameters) => void (await all(text, parameters)),
    exec: (script) => database.execAsync(script),
  };
}
