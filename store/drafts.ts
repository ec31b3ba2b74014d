// A draft is stored as a signed statement, since its origins go into a record without being captured again.

import { z } from 'zod';
import type { Sql } from '@/device/sql';
import { signable } from '@/proof/canonical';
import { openStatement, seal } from '@/proof/statement';
import { requireKeys } from '@/store/keys';
import { isOwnPath } from '@/store/media';
import type { Store } from '@/store/store';
import type { Draft, DraftSlot } from '@/types/draft';
import type { Entries, Origin, Value } from '@/types/value';
import { isObject, parseJson } from '@/utils/json';

const entryShape = z.union([
  z.object({ typed: z.string() }),
  z.object({
    value: z.custom<Value>((value) => value !== undefined && value !== null),
    origin: z.custom<Origin>().optional(),
    file: z.object({ localUri: z.string(), mime: z.string(), bytes: z.number(), sha256: z.string() }).optional(),
  }),
]);

const draftShape = z.strictObject({
  kind: z.literal('draft'),
  tableId: z.string(),
  slot: z.string(),
  entries: z.record(z.string(), entryShape),
  touched: z.boolean(),
  awaiting: z.object({ columnId: z.string(), via: z.enum(['camera', 'gallery']) }).optional(),
  hash: z.string(),
  signature: z.string(),
});

export async function readDraft(store: Store, tableId: string, slot: DraftSlot): Promise<Draft | null> {
  const held = store.drafts.get(tableId)?.get(slot);
  if (held !== undefined) return held;
  const [row] = await store.db.all<{ statement: unknown }>(
    'SELECT statement FROM drafts WHERE table_id = ? AND slot = ?',
    [tableId, slot],
  );
  if (!row) return null;
  const { checkers, publicKey } = await requireKeys(store);
  const stored = parseJson(row.statement);
  const checker = checkers.get(publicKey);
  const signed = checker && (await openStatement(stored, draftShape, checker));
  if (signed?.tableId !== tableId || signed.slot !== slot) return { entries: salvage(stored, tableId), touched: true };
  const { entries, touched, awaiting } = signed;
  return { entries, touched, awaiting };
}

/** What can be read of a draft that is not signed for this form. It counts as typed. */
function salvage(stored: unknown, tableId: string): Entries {
  const entries: Entries = {};
  for (const [id, candidate] of Object.entries(isObject(stored) && isObject(stored.entries) ? stored.entries : {})) {
    const entry = entryShape.safeParse(candidate).data;
    if (!entry || 'typed' in entry) entries[id] = entry;
    else if (!entry.file || isOwnPath(entry.file.localUri, tableId, entry.file.sha256)) {
      entries[id] = { value: entry.value, file: entry.file };
    }
  }
  return entries;
}

export function holdDraft(store: Store, tableId: string, slot: DraftSlot, draft: Draft | null): void {
  store.drafts.set(tableId, (store.drafts.get(tableId) ?? new Map<string, Draft | null>()).set(slot, draft));
}

/** Signs a draft, and gives the write that stores it. A null draft is removed. */
export async function sealDraft(
  store: Store,
  tableId: string,
  slot: DraftSlot,
  draft: Draft | null,
): Promise<(sql: Sql) => Promise<void>> {
  if (!draft) return (sql) => sql.run('DELETE FROM drafts WHERE table_id = ? AND slot = ?', [tableId, slot]);
  const { sealer } = await requireKeys(store);
  const statement = await seal(signable({ kind: 'draft', tableId, slot, ...draft }), sealer);
  return (sql) => sql.run('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [tableId, slot, JSON.stringify(statement)]);
}

export async function writeDraft(store: Store, tableId: string, slot: DraftSlot, draft: Draft | null): Promise<void> {
  await store.db.exclusive(await sealDraft(store, tableId, slot, draft));
}

export async function draftSlots(store: Store, tableId: string): Promise<DraftSlot[]> {
  const rows = await store.db.all<{ slot: unknown }>('SELECT slot FROM drafts WHERE table_id = ?', [tableId]);
  const held = store.drafts.get(tableId)?.keys() ?? [];
  return [...new Set([...rows.map(({ slot }) => String(slot)), ...held])] as DraftSlot[];
}

/** The forms that hold something which the user entered and has not saved. */
export async function unsavedSlots(store: Store, tableId: string): Promise<DraftSlot[]> {
  const slots = await draftSlots(store, tableId);
  const drafts = await Promise.all(slots.map((slot) => readDraft(store, tableId, slot)));
  return slots.filter((_slot, index) => drafts[index]?.touched);
}

/** Newest first. */
export function awaitingDrafts(store: Store): Promise<{ tableId: string; slot: DraftSlot }[]> {
  return store.db.all(
    `SELECT table_id AS tableId, slot FROM drafts WHERE instr(statement, '"awaiting":') ORDER BY rowid DESC`,
  );
}
