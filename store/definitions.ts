// Workflows and mappings are both a JSON definition that belongs to a table.

import type { z } from 'zod';
import type { Store } from '@/store/store';
import { Missing } from '@/store/table';
import { type Mapping, mappingShape } from '@/types/mapping';
import { type Workflow, workflowShape } from '@/types/workflow';
import { parseJson } from '@/utils/json';

interface Definitions<Item> {
  list(store: Store): Promise<Item[]>;
  read(store: Store, id: string): Promise<Item>;
  save(store: Store, item: Item): Promise<void>;
  remove(store: Store, id: string): Promise<void>;
}

function definitions<Item extends { id: string; tableId: string }>(
  kind: 'workflow' | 'mapping',
  shape: z.ZodType<Item>,
): Definitions<Item> {
  async function list(store: Store): Promise<Item[]> {
    const rows = await store.db.all<{ id: string; tableId: string; definition: string }>(
      `SELECT id, table_id AS tableId, definition FROM ${kind}s ORDER BY rowid`,
    );
    return rows.flatMap(
      ({ definition, ...ids }) => shape.safeParse({ ...(parseJson(definition) as object), ...ids }).data ?? [],
    );
  }

  return {
    list,
    async read(store, id) {
      const item = (await list(store)).find((candidate) => candidate.id === id);
      if (!item) throw new Missing(kind);
      return item;
    },
    async save(store, item) {
      const { id, tableId, ...definition } = shape.parse(item);
      await store.db.run(
        `INSERT INTO ${kind}s (id, table_id, definition) VALUES (?, ?, ?)
        ON CONFLICT (id) DO UPDATE SET table_id = excluded.table_id, definition = excluded.definition`,
        [id, tableId, JSON.stringify(definition)],
      );
      store.changes.emit('edit');
    },
    async remove(store, id) {
      await store.db.run(`DELETE FROM ${kind}s WHERE id = ?`, [id]);
      store.changes.emit('edit');
    },
  };
}

export const workflows: Definitions<Workflow> = definitions('workflow', workflowShape);
export const mappings: Definitions<Mapping> = definitions('mapping', mappingShape);
