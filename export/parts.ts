// The files of an export, one at a time, so that memory holds a page or two however large the tables are.

import { csvChunks } from '@/export/csv';
import type { ManifestTable, Separator } from '@/export/format';
import type { Part } from '@/export/member';
import { Page } from '@/export/page';
import type { TablePlan } from '@/export/plan';
import { linkOrValueFault, type Place } from '@/proof/record';
import { mediaPaths } from '@/store/media';
import { drawable } from '@/store/records';
import { recordBatches } from '@/store/rows';
import type { Store } from '@/store/store';
import { isMediaType } from '@/types/column';
import { MIB } from '@/types/limits';
import type { SealedRecord } from '@/types/record';
import { chunksOf } from '@/utils/bytes';
import { Refusal } from '@/utils/errors';
import { isObject } from '@/utils/json';
import { encodeUtf8 } from '@/utils/text';

const CHANGED = 'The stored records changed during the export. Run Verify All on the table.';
const PAGE_BYTES = 16 * MIB;

/** What the tables of one export share while it is written. */
export interface Packing {
  store: Store;
  signal?: AbortSignal;
  /** How many bytes of records the bundle itself holds so far. */
  inlineBytes: number;
  /** The table that holds each file that the written records name, by its hash. */
  media: Map<string, string>;
  onWritten(count: number): void;
}

export interface PackedTable {
  /** The table's entry in the bundle. */
  chunks: Uint8Array[];
  later: ManifestTable['later'];
}

/** Fills the bundle with a table's first records, and gives the rest as pages. */
export async function* recordParts(packing: Packing, plan: TablePlan, stem: string): AsyncGenerator<Part, PackedTable> {
  const { table, claim, corrections } = plan;
  const mediaColumns = table.columns.filter(({ type }) => isMediaType(type));
  const later: ManifestTable['later'] = [];
  const pages: string[] = [];
  const inline = new Page();
  let page = inline;
  // `later` is signed and goes by these rows' ids, so they must still be the rows that were verified.
  const hasLater = claim.lastSeq > 0 && claim.lastSeq < claim.headSeq;
  const next: Place = { tableId: table.id, seq: claim.firstSeq, prevHash: null };

  function* turnPage(): Generator<Part> {
    const full = page;
    page = new Page();
    if (full === inline || full.isEmpty) return;
    const path = `pages/${stem}-${pages.length + 1}.json`;
    pages.push(path);
    yield { path, chunks: full.close(), size: full.size };
  }

  for await (const rows of recordBatches(packing.store.db, table.id, plan.rows, packing)) {
    for (const row of rows) {
      if (page.size + (page === inline ? packing.inlineBytes : 0) >= PAGE_BYTES) yield* turnPage();
      page.add(row);
      if (hasLater) {
        if (linkOrValueFault(row, next, table.checker)) throw new Refusal(CHANGED);
        Object.assign(next, { seq: next.seq + 1, prevHash: row.hash });
      }
      const correction = corrections.get(row.id as string);
      if (correction && correction.seq > claim.lastSeq) later.push(correction);
      for (const { id } of mediaColumns) {
        const sha256 = isObject(row.values) ? row.values[id] : undefined;
        // A sound table's copy of a file wins over a broken one's.
        if (typeof sha256 === 'string' && !(claim.failure && packing.media.has(sha256)))
          packing.media.set(sha256, table.id);
      }
    }
    packing.onWritten(rows.length);
  }
  if (hasLater && next.prevHash !== claim.lastHash) throw new Refusal(CHANGED);
  yield* turnPage();

  const opening = `{"id":${JSON.stringify(table.id)},"schemas":${JSON.stringify(table.storedSchemas)},"records":`;
  const chunks = [encodeUtf8(opening), ...inline.close(), encodeUtf8(`,"pages":${JSON.stringify(pages)}}`)];
  packing.inlineBytes += inline.size;
  return { chunks, later: later.sort((a, b) => a.seq - b.seq) };
}

export function csvPart(
  packing: Packing,
  { table, rows, corrections }: TablePlan,
  path: string,
  separator: Separator,
): Part {
  async function* batches(): AsyncGenerator<SealedRecord[]> {
    for await (const batch of recordBatches(packing.store.db, table.id, rows, packing)) {
      yield batch.map(drawable);
      packing.onWritten(batch.length);
    }
  }
  return { path, chunks: csvChunks(batches(), { columns: table.columns, separator, corrections }) };
}

/** A file that is gone is left out. Its table has failed verification, and the manifest says so. */
export async function* mediaParts({ store, signal, media }: Packing): AsyncGenerator<Part> {
  for (const [sha256, tableId] of media) {
    const [stored] = await mediaPaths(store, tableId, sha256);
    const file = stored ? await store.device.files.open(stored) : null;
    if (!stored || !file) continue;
    try {
      yield { path: `media${stored.slice(stored.lastIndexOf('/'))}`, size: file.size, chunks: chunksOf(file, signal) };
    } finally {
      await file.close();
    }
  }
}
