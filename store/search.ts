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
const WINDOW_ROWS = 20_000;

// The inner query reads only the index of texts, a fraction of the table's size.
const IN_WINDOW = `AND seq IN (
    SELECT seq FROM records WHERE table_id = ? AND seq <= ? AND seq > ? AND instr(search_text, ?)
    ORDER BY seq DESC LIMIT ?
  ) ORDER BY seq DESC`;

// Nobody can type it, so no match runs from one column into the next.
const SEPARATOR = '\u001f';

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
  return searchable([...texts, reasonOf(values)].filter(Boolean).join(SEPARATOR));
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
    found.push(
      ...(await selectRecords(store.db, tableId, IN_WINDOW, [tableId, top, floor, needle, limit - found.length])),
    );
    const [next] = await store.db.all<{ seq: number | null }>(
      'SELECT max(seq) AS seq FROM records WHERE table_id = ? AND seq <= ?',
      [tableId, floor],
    );
    top = next?.seq ?? null;
  }
  return found;
}
