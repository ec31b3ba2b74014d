// A table's files are `media/<table id>/<sha256>.<ending>`, so each is stored once and named by what it holds.

import type { ByteSource } from '@/device/files';
import type { Store } from '@/store/store';
import { LIMITS } from '@/types/limits';
import type { MediaFile } from '@/types/value';
import { chunksOf, closing, formatBytes, hashChunks } from '@/utils/bytes';
import { Refusal, STORAGE_FULL } from '@/utils/errors';
import { extensionFor } from '@/utils/fileNames';
import { isId } from '@/utils/ids';

export const MEDIA_ROOT = 'media';

export function mediaFolder(tableId: string): string {
  return `${MEDIA_ROOT}/${isId(tableId) ? tableId : 'unknown'}`;
}

/** A stored path counts only if it is one that this app would have given that file. */
export function isOwnPath(path: unknown, tableId: string, sha256: string): path is string {
  const stem = typeof path === 'string' ? /^(media\/[\w-]+\/[0-9a-f]{64})\.[a-z0-9]{1,8}$/.exec(path)?.[1] : undefined;
  return stem === `${mediaFolder(tableId)}/${sha256}`;
}

/** Copies a file into the table's folder, hashing the bytes as they are written. */
export async function keepFile(
  store: Store,
  tableId: string,
  source: ByteSource,
  { mime, name }: { mime: string; name?: string },
): Promise<MediaFile> {
  const { files, checking, sealing } = store.device;
  if (source.size > LIMITS.fileBytes) {
    throw new Refusal(
      `A file can be at most ${formatBytes(LIMITS.fileBytes)}. This one is ${formatBytes(source.size)}.`,
    );
  }
  if (source.size > (await files.freeBytes())) throw new Refusal(STORAGE_FULL);

  const partial = `${mediaFolder(tableId)}/${sealing.newId()}.part`;
  store.freshFiles.add(partial);
  try {
    const hasher = checking.newHasher();
    await closing(await files.create(partial), async (sink) => {
      for await (const chunk of chunksOf(source)) {
        hasher.update(chunk);
        await sink.write(chunk);
      }
    });
    const sha256 = hasher.hex();
    const localUri = `${mediaFolder(tableId)}/${sha256}.${extensionFor(mime, name)}`;
    store.freshFiles.add(localUri);
    // A record may name this file already, and replacing it could lose it to a crash.
    if ((await hashFile(store, localUri)) !== sha256) await files.publish(partial, localUri);
    return { localUri, mime, bytes: source.size, sha256 };
  } finally {
    store.freshFiles.delete(partial);
    await files.remove(partial);
  }
}

/** Null when there is no such file. */
export async function hashFile({ device }: Store, path: string, signal?: AbortSignal): Promise<string | null> {
  const file = await device.files.open(path);
  return file && closing(file, () => hashChunks(chunksOf(file, signal), device.checking));
}

/** Where the file with this signed hash is kept. The same bytes can be stored under two endings. */
export async function mediaPaths(store: Store, tableId: string, sha256: string): Promise<string[]> {
  const rows = await store.db.all<{ path: unknown }>(
    'SELECT DISTINCT local_uri AS path FROM media_files WHERE table_id = ? AND sha256 = ?',
    [tableId, sha256],
  );
  return rows.map((row) => row.path).filter((path) => isOwnPath(path, tableId, sha256));
}

export async function isMediaIntact(
  store: Store,
  tableId: string,
  sha256: string,
  signal?: AbortSignal,
): Promise<boolean> {
  const paths = await mediaPaths(store, tableId, sha256);
  for (const path of paths) {
    if ((await hashFile(store, path, signal)) !== sha256) return false;
  }
  return paths.length > 0;
}

export async function sizeOf({ device }: Store, path: string): Promise<number | null> {
  const file = await device.files.open(path);
  return file && closing(file, async () => file.size);
}

/** No record commits before its file is there. A file from an earlier launch is hashed again. */
export async function assertInPlace(store: Store, tableId: string, file: MediaFile): Promise<void> {
  const { localUri, sha256, bytes } = file;
  const isInPlace =
    isOwnPath(localUri, tableId, sha256) &&
    (await sizeOf(store, localUri)) === bytes &&
    (store.freshFiles.has(localUri) || (await hashFile(store, localUri)) === sha256);
  if (!isInPlace) throw new Refusal('An attached file is missing or has changed. Remove it, or attach it again.');
  store.freshFiles.add(localUri);
}
