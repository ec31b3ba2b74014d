import type { Sql } from '@/device/sql';
import type { Store } from '@/store/store';
import type { IngestionMemory, IngestionState } from '@/types/mapping';

export async function recallIngestions(store: Store): Promise<Map<string, IngestionMemory>> {
  const rows = await store.db.all<IngestionMemory & { id: string }>(
    'SELECT id, state, insert_count AS insertCount, CAST(last_error AS TEXT) AS lastError FROM mappings',
  );
  return new Map(rows.map(({ id, ...memory }) => [id, memory]));
}

export function rememberIngestion(
  store: Store,
  mappingId: string,
  state: IngestionState,
  lastError: string | null,
): Promise<void> {
  return store.db.run('UPDATE mappings SET state = ?, last_error = ? WHERE id = ?', [state, lastError, mappingId]);
}

export function countInserts(sql: Sql, mappingId: string, count: number): Promise<void> {
  return sql.run('UPDATE mappings SET insert_count = insert_count + ? WHERE id = ?', [count, mappingId]);
}
