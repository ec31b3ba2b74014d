// The filter runs on a folded copy of each record's text. The copy only picks rows: what a screen
// draws and checks is always the signed record.

import { selectRecords, type StoredRecord } from '@/store/rows';
import type { Store } from '@/store/store';
import { isMediaType, type SignedColumn } from '@/types/column';
import type { Values } from '@/types/record';
import { pacer } from '@/utils/pace';
import { fold } from '@/utils/text';
import { fileNameOf, originOf, reasonOf, valueText } from '@/utils/values';

// Saves wait for one window at most.
const WINDOW_ROWS = 10_000;

// iOS cuts SQL text at a NUL. Many people write decimals with a comma.
function searchable(text: string): string {
  return fold(text)
    .replace(/[\s\0]+/g, ' ')
    .replaceAll(',', '.');
}

export function searchTextOf(columns: SignedColumn[], values: Values): string {
  const texts = columns.map(({ id, type }) =>
    isMediaType(type) ? (fileNameOf(originOf(values, id)) ?? '') : valueText(type, values[id]),
  );
  return [...texts, reasonOf(values)].filter(Boolean).map(searchable).join('\n');
}

export interface Search {
  filter: string;
  /** The newest seq to look at. */
  from: number;
  limit: number;
  signal?: AbortSignal;
}

/** The newest records that hold the text. */
export async function findRecords(store: Store, tableId: string, search: Search): Promise<StoredRecord[]> {
  const needle = searchable(search.filter.toWellFormed()).trim();
  const { from, limit } = search;
  if (needle === '') return selectRecords(store.db, tableId, 'AND seq <= ? ORDER BY seq DESC LIMIT ?', [from, limit]);

  const pace = pacer(search.signal);
  const found: StoredRecord[] = [];
  for (let top: number | null = from; top !== null && top > 0 && found.length < limit;) {
    await pace();
    const floor: number = top - WINDOW_ROWS;
    const clauses = 'AND seq <= ? AND seq > ? AND instr(search_text, ?) ORDER BY seq DESC LIMIT ?';
    found.push(...(await selectRecords(store.db, tableId, clauses, [top, floor, needle, limit - found.length])));
    const [next] = await store.db.all<{ seq: number | null }>(
      'SELECT max(seq) AS seq FROM records WHERE table_id = ? AND seq <= ?',
      [tableId, floor],
    );
    top = next?.seq ?? null;
  }
  return found;
}
