import * as crypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import { opensslChecking } from '@/device/adapters/checking';
import { membersOf } from '@/export/archive';
import { checkExport } from '@/export/check';
import { writeExport } from '@/export/write';

export const KEY = 'D1CF 8911 B344 F62E 6826 EEF9 FC4D 19AB';

export const sample = (name) => readFileSync(`test/cases/exports/${name}`);

export function check(content, request) {
  const bytes = new Uint8Array(Buffer.from(content));
  const source = { size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) };
  return checkExport(() => membersOf(source), {
    checking: opensslChecking(crypto, Buffer),
    keys: [KEY],
    receipts: [],
    ...request,
  });
}

export async function unzip(bytes) {
  const files = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries()) {
    files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return files;
}

export async function zip(files, rename = (path) => path) {
  const writer = new ZipWriter(new Uint8ArrayWriter());
  for (const [path, content] of Object.entries(files))
    await writer.add(rename(path), new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  return writer.close();
}

export async function exportOf(world, request, work) {
  const everything = {
    databaseId: world.databaseId,
    tableId: null,
    range: { from: null, to: null },
    media: true,
    csvSeparator: null,
  };
  const written = await writeExport(world.store, { ...everything, ...request }, work);
  return { ...written, bytes: readFileSync(world.path(written.file.path)) };
}
