// What someone who can rewrite the database file and the media folder might do.

import type { Files } from '@/device/files';
import type { Sql } from '@/device/sql';
import { closing } from '@/utils/bytes';
import { encodeUtf8 } from '@/utils/text';

export interface Victim {
  sql: Pick<Sql, 'all' | 'run'>;
  files: Files;
  tableId: string;
  seq: number;
}

async function storedValues({ sql, tableId, seq }: Victim): Promise<Record<string, unknown>> {
  const statement = 'SELECT values_json AS text FROM records WHERE table_id = ? AND seq = ?';
  const [row] = await sql.all<{ text: string }>(statement, [tableId, seq]);
  if (!row) throw new Error(`There is no record ${seq}.`);
  return JSON.parse(row.text) as Record<string, unknown>;
}

export const TAMPERINGS = {
  async 'Change a value'(victim: Victim): Promise<void> {
    const values = await storedValues(victim);
    const key = Object.keys(values).find((name) => name !== '$origin') as string;
    const text = JSON.stringify({ ...values, [key]: typeof values[key] === 'string' ? `${values[key]}9` : 99 });
    await victim.sql.run('UPDATE records SET values_json = ? WHERE table_id = ? AND seq = ?', [
      text,
      victim.tableId,
      victim.seq,
    ]);
  },

  async 'Replace its file'(victim: Victim): Promise<void> {
    const [file] = await victim.sql.all<{ path: string }>(
      'SELECT local_uri AS path FROM media_files WHERE table_id = ? AND instr(?, sha256)',
      [victim.tableId, JSON.stringify(await storedValues(victim))],
    );
    if (!file) throw new Error(`Record ${victim.seq} has no file.`);
    await closing(await victim.files.create(file.path), (sink) => sink.write(encodeUtf8('Not what was sealed.')));
  },

  async 'Remove the record'({ sql, tableId, seq }: Victim): Promise<void> {
    await sql.run('DELETE FROM records WHERE table_id = ? AND seq = ?', [tableId, seq]);
  },

  async 'Rename a column'({ sql, tableId }: Victim): Promise<void> {
    await sql.run(
      "UPDATE schemas SET statement = json_set(statement, '$.columns[0].name', 'forged') WHERE table_id = ?",
      [tableId],
    );
  },
};
