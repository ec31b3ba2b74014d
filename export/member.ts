import type { ByteSource } from '@/device/files';
import { type Chunks, chunksOf } from '@/utils/bytes';

/** One file of an export that is being written. */
export interface Part {
  path: string;
  size?: number;
  chunks: Chunks;
}

/** One file of an export that is being read: in a ZIP, in a folder, or by itself. */
export interface Member {
  path: string;
  size: number;
  read(onChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
}

export async function readSource(source: ByteSource, onChunk: (chunk: Uint8Array) => Promise<void>): Promise<void> {
  for await (const chunk of chunksOf(source)) await onChunk(chunk);
}
