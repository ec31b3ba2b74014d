import type { Checking } from '@/device/crypto';
import type { ByteSource } from '@/device/files';
import { MIB } from '@/types/limits';
import { pacer } from '@/utils/pace';

const CHUNK_BYTES = 256 * 1024;

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Reads a file from start to end without holding up the screen. A chunk is good only until the next is asked for. */
export async function* chunksOf(source: ByteSource, signal?: AbortSignal): AsyncGenerator<Uint8Array> {
  const pace = pacer(signal);
  const room = new Uint8Array(Math.min(CHUNK_BYTES, source.size));
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    await pace();
    yield await source.read(offset, Math.min(CHUNK_BYTES, source.size - offset), room);
  }
}

export async function hashChunks(chunks: Chunks, checking: Checking): Promise<string> {
  const hasher = checking.newHasher();
  for await (const chunk of chunks) hasher.update(chunk);
  return hasher.hex();
}

export async function closing<File extends { close(): Promise<void> }, Result>(
  file: File,
  task: (file: File) => Promise<Result>,
): Promise<Result> {
  let result: Result;
  try {
    result = await task(file);
  } catch (error) {
    // A file that failed often can't be closed either, and the first error is the one that explains it.
    await file.close().catch(() => undefined);
    throw error;
  }
  await file.close();
  return result;
}

export function formatBytes(bytes: number): string {
  if (bytes < 1024) return `${bytes} bytes`;
  return bytes < MIB ? `${Math.round(bytes / 1024)} KB` : `${Math.ceil((bytes / MIB) * 10) / 10} MB`;
}
