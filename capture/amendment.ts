import { mediaPaths, sizeOf } from '@/store/media';
import { requireCurrent } from '@/store/records';
import type { Store } from '@/store/store';
import type { Table } from '@/store/table';
import { isMediaType } from '@/types/column';
import type { Cell, Cells, Value } from '@/types/value';
import { mimeOf, originOf } from '@/utils/values';

/** A verified record's values, with their origins and files, for its amendment to start from. */
export async function cellsToAmend(store: Store, table: Table, seq: number): Promise<Cells> {
  const { values } = await requireCurrent(store, store.db, table, seq);
  const cells: Cells = {};
  for (const { id, type } of table.columns.filter((column) => column.id in values)) {
    const cell: Cell = { value: values[id] as Value, origin: originOf(values, id) };
    if (isMediaType(type)) {
      const sha256 = cell.value as string;
      const [localUri] = await mediaPaths(store, table.id, sha256);
      const bytes = localUri ? await sizeOf(store, localUri) : null;
      if (localUri && bytes !== null) cell.file = { localUri, mime: mimeOf(cell.origin), bytes, sha256 };
    }
    cells[id] = cell;
  }
  return cells;
}
