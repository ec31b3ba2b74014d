import type { Sql } from '@/device/sql';
import type { Design } from '@/store/design';
import { draftSlots, readDraft, sealDraft } from '@/store/drafts';
import { keepFile } from '@/store/media';
import { createTable } from '@/store/schemas';
import type { Store } from '@/store/store';
import type { Table } from '@/store/table';
import type { Entries, Entry } from '@/types/value';
import { closing } from '@/utils/bytes';

/** Starts a new table that takes over a closed one's drafts, workflows and mappings. Its records stay behind. */
export function continueTable(store: Store, closed: Table, design: Design): Promise<string> {
  store.retired.emit(closed.id);
  return createTable(store, closed.databaseId, design, async (tableId) => {
    const writes: ((sql: Sql) => Promise<void>)[] = [];
    for (const slot of await draftSlots(store, closed.id)) {
      const draft = slot.startsWith('amend:') ? null : await readDraft(store, closed.id, slot);
      if (!draft) continue;
      const entries: Entries = {};
      for (const { id } of design.columns) entries[id] = await carry(store, tableId, draft.entries[id]);
      writes.push(await sealDraft(store, tableId, slot, { ...draft, entries }));
    }
    return async (sql) => {
      for (const write of writes) await write(sql);
      await sql.run('UPDATE workflows SET table_id = ? WHERE table_id = ?', [tableId, closed.id]);
      await sql.run("UPDATE mappings SET table_id = ?, state = 'idle', last_error = NULL WHERE table_id = ?", [
        tableId,
        closed.id,
      ]);
    };
  });
}

async function carry(store: Store, tableId: string, entry: Entry | undefined): Promise<Entry | undefined> {
  if (!entry || 'typed' in entry || !entry.file) return entry;
  const { localUri, mime, sha256 } = entry.file;
  const source = await store.device.files.open(localUri);
  const file = source && (await closing(source, () => keepFile(store, tableId, source, { mime, name: localUri })));
  return file?.sha256 === sha256 ? { ...entry, file } : undefined;
}
