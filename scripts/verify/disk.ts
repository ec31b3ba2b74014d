import { closeSync, openSync, readSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { ByteSource } from '@/device/files';
import { BUNDLE_PATH, Unreadable } from '@/export/format';
import { type Member, readSource } from '@/export/member';
import { closing } from '@/utils/bytes';

export async function openFile(path: string): Promise<ByteSource> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new Unreadable(`“${path}” is not an ordinary file.`);
  const file = openSync(path, 'r');
  return {
    size: stats.size,
    // Synchronous, since the thread pool is busy with signatures.
    async read(offset, length, bytes = new Uint8Array(length)) {
      return bytes.subarray(0, readSync(file, bytes, 0, length, offset));
    },
    close: async () => closeSync(file),
  };
}

/** The folder of an unpacked export, given either that folder or the bundle in it. Null for any other file. */
export async function unpackedFolder(path: string): Promise<string | null> {
  if ((await stat(path)).isDirectory()) return path;
  if (basename(path) !== BUNDLE_PATH) return null;
  const beside = await readdir(dirname(path));
  return beside.some((name) => /^(pages|media|.*\.csv)$/.test(name)) ? dirname(path) : null;
}

export async function folderMembers(root: string, prefix = '', members: Member[] = []): Promise<Member[]> {
  for (const entry of await readdir(join(root, prefix), { withFileTypes: true })) {
    const path = prefix + entry.name;
    const onDisk = join(root, path);
    if (entry.isDirectory()) {
      await folderMembers(root, `${path}/`, members);
    } else if (entry.isFile()) {
      const read: Member['read'] = async (onChunk) =>
        closing(await openFile(onDisk), (file) => readSource(file, onChunk));
      members.push({ path, size: (await stat(onDisk)).size, read });
    } else {
      throw new Unreadable(`“${path}” is a link or a device, which may lead out of the export.`);
    }
  }
  return members;
}
