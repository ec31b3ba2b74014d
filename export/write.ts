import type { ByteSink } from '@/device/files';
import { BUNDLE_PATH, FORMAT, type Manifest, type ManifestTable, README_PATH, VERSION } from '@/export/format';
import type { Part } from '@/export/member';
import { csvPart, mediaParts, type Packing, recordParts } from '@/export/parts';
import { planTable, type TablePlan } from '@/export/plan';
import { README } from '@/export/readme';
import { writeZip } from '@/export/zip';
import { signable } from '@/proof/canonical';
import type { Failure } from '@/proof/failure';
import { seal } from '@/proof/statement';
import { type Database, noteExported, readDatabase } from '@/store/databases';
import { requireKeys } from '@/store/keys';
import { type OutgoingFile, writeOutgoing } from '@/store/outbox';
import type { Store } from '@/store/store';
import type { Work } from '@/types/work';
import { Refusal } from '@/utils/errors';
import { safeStem, uniqueStems } from '@/utils/fileNames';
import { pacer } from '@/utils/pace';
import { encodeUtf8 } from '@/utils/text';
import { fileTime, nowIso } from '@/utils/time';

export interface ExportRequest extends Pick<Manifest, 'range' | 'media' | 'csvSeparator'> {
  databaseId: string;
  /** Null for the whole database. */
  tableId: string | null;
}

export interface WrittenExport {
  file: OutgoingFile;
  recordCount: number;
  broken: { name: string; failure: Failure }[];
}

/** Verifies the tables, then writes them as they stood at that moment into one file. */
export async function writeExport(store: Store, request: ExportRequest, work: Work = {}): Promise<WrittenExport> {
  const { signal } = work;
  const database = await readDatabase(store, request.databaseId);
  const tables = database.tables.filter(({ id }) => request.tableId === null || id === request.tableId);
  if (tables.length === 0) throw new Refusal('There is no table to export.');

  // Each record is gone over once to verify it, once to write it, and once more for a CSV.
  const total = tables.reduce((sum, table) => sum + table.recordCount, 0) * (request.csvSeparator ? 3 : 2);
  let done = 0;
  const plans: TablePlan[] = [];
  for (const { id, recordCount } of tables) {
    const onProgress = (checked: number): void => work.onProgress?.(done + checked, total);
    plans.push(await planTable(store, id, request.range, { signal, onProgress }));
    done += recordCount;
  }
  await store.anchors.flush();

  const onWritten = (count: number): void => work.onProgress?.((done += count), total);
  const packing: Packing = { store, signal, inlineBytes: 0, media: new Map(), onWritten };
  const parts = allParts(packing, database, plans, request);
  const subject = request.tableId === null ? database : (tables[0] ?? database);
  const file = await writeParts(store, `${safeStem(subject.name)} ${fileTime()}`, parts, signal);
  // Records whose files were left out still have their only whole copy here.
  const whole = request.media || packing.media.size === 0 ? plans : [];
  for (const { claim } of whole) await noteExported(store, claim.id, claim.firstSeq, claim.lastSeq);
  return {
    file,
    recordCount: plans.reduce((sum, { claim }) => sum + claim.lastSeq - claim.firstSeq + 1, 0),
    broken: plans.flatMap(({ table, claim: { failure } }) => (failure ? { name: table.name, failure } : [])),
  };
}

/** The bundle comes last, so when it is also the first there is nothing else, and no ZIP is needed. */
async function writeParts(
  store: Store,
  stem: string,
  parts: AsyncGenerator<Part>,
  signal?: AbortSignal,
): Promise<OutgoingFile> {
  const pace = pacer(signal);
  const paced = (sink: ByteSink): ByteSink => ({ ...sink, write: (chunk) => pace().then(() => sink.write(chunk)) });
  const first = (await parts.next()).value as Part;
  if (first.path === BUNDLE_PATH) {
    return writeOutgoing(store, { name: `${stem}.json`, mime: 'application/json' }, async (sink) => {
      for await (const chunk of first.chunks) await paced(sink).write(chunk);
    });
  }
  async function* zipped(): AsyncGenerator<Part> {
    yield sizedPart(README_PATH, [encodeUtf8(README)]);
    yield first;
    yield* parts;
  }
  try {
    return await writeOutgoing(store, { name: `${stem}.zip`, mime: 'application/zip' }, (sink) =>
      writeZip(zipped(), paced(sink)),
    );
  } finally {
    await parts.return(undefined);
  }
}

async function* allParts(
  packing: Packing,
  database: Database,
  plans: TablePlan[],
  { range, media, csvSeparator }: ExportRequest,
): AsyncGenerator<Part> {
  const stems = uniqueStems(plans.map(({ table }) => table.name));
  const tables: ManifestTable[] = [];
  const body: Uint8Array[] = [];
  for (const [index, plan] of plans.entries()) {
    const { chunks, later } = yield* recordParts(packing, plan, String(index + 1));
    body.push(...(index > 0 ? [encodeUtf8(',')] : []), ...chunks);
    const csv = csvSeparator && `${stems[index]}.csv`;
    if (csv) yield csvPart(packing, plan, csv, csvSeparator);
    tables.push({ ...plan.claim, later, csv });
  }
  if (media) yield* mediaParts(packing);

  const { sealer, publicKey } = await requireKeys(packing.store);
  const { id, name } = database;
  const facts = { createdAt: nowIso(), publicKey, database: { id, name }, range, media, csvSeparator, tables };
  const manifest: Manifest = await seal(signable({ kind: 'export', version: VERSION, ...facts } as const), sealer);
  const opening = `{"format":"${FORMAT}","version":${VERSION},"manifest":${JSON.stringify(manifest)},"tables":[`;
  yield sizedPart(BUNDLE_PATH, [encodeUtf8(opening), ...body, encodeUtf8(']}')]);
}

function sizedPart(path: string, chunks: Uint8Array[]): Part {
  return { path, chunks, size: chunks.reduce((sum, chunk) => sum + chunk.length, 0) };
}
