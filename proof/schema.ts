// A schema version is a statement of {kind: "schema", databaseId, tableId, seq, createdAt,
// afterSeq, name, columns, prevHash}. A table's versions form a chain of their own.

import { z } from 'zod';
import { type Checker, openStatement, seal, type Sealer, ZEROS } from '@/proof/statement';
import { COLUMN_TYPES, type SignedColumn } from '@/types/column';

export const schemaShape = z.strictObject({
  kind: z.literal('schema'),
  databaseId: z.string(),
  tableId: z.string(),
  seq: z.int(),
  createdAt: z.string(),
  afterSeq: z.int(),
  name: z.string(),
  columns: z.array(
    z.strictObject({ id: z.string(), name: z.string(), type: z.enum(COLUMN_TYPES), required: z.boolean() }),
  ),
  prevHash: z.string(),
  hash: z.string(),
  signature: z.string(),
});

export type SchemaVersion = z.infer<typeof schemaShape>;

type SchemaChange = Pick<SchemaVersion, 'databaseId' | 'tableId' | 'createdAt' | 'afterSeq' | 'name' | 'columns'>;

export function signedColumns(columns: SignedColumn[]): SignedColumn[] {
  return columns.map(({ id, name, type, required }) => ({ id, name, type, required }));
}

export function sealSchema(
  change: SchemaChange,
  previous: SchemaVersion | undefined,
  sealer: Sealer,
): Promise<SchemaVersion> {
  return seal(
    {
      kind: 'schema' as const,
      ...change,
      columns: signedColumns(change.columns),
      seq: (previous?.seq ?? 0) + 1,
      prevHash: previous?.hash ?? ZEROS,
    },
    sealer,
  );
}

/** The versions, from the first, that are linked and signed. It ends before the first that is not. */
export async function soundSchemas(
  candidates: readonly unknown[],
  tableId: string,
  checker: Checker,
): Promise<SchemaVersion[]> {
  const sound: SchemaVersion[] = [];
  for (const candidate of candidates) {
    const version = await openStatement(candidate, schemaShape, checker);
    if (version?.tableId !== tableId) break;
    if (version.seq !== sound.length + 1 || version.prevHash !== (sound.at(-1)?.hash ?? ZEROS)) break;
    sound.push(version);
  }
  return sound;
}

interface SchemaClaim {
  databaseId: string;
  schemaHash: string;
  count: number;
}

/** Whether the sound versions are all that was stored, end at the trusted hash and belong to the database. */
export function isWholeSchemaChain(sound: SchemaVersion[], claim: SchemaClaim): boolean {
  return (
    sound.length === claim.count &&
    sound.at(-1)?.hash === claim.schemaHash &&
    sound.every((version) => version.databaseId === claim.databaseId)
  );
}

/** The version under which the record at `seq` was captured. */
export function schemaAt(versions: SchemaVersion[], seq: number): SchemaVersion | undefined {
  return versions.findLast((version) => version.afterSeq < seq);
}
