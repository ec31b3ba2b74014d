import type * as ExpoSqlite from 'expo-sqlite';
import type { Sql } from '@/device/sql';

export async function openExpoSql(library: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>): Promise<Sql> {
  const database = await library.openDatabaseAsync('sealbook.db');
  return {
    all: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    run: async (statement, parameters = []) => void (await database.runAsync(statement, parameters)),
    exec: (script) => database.execAsync(script),
  };
}
