import type { Access } from '@/device/access';

export interface TagRecord {
  tnf: number;
  type: number[] | string;
  payload: number[];
}

export interface Tag {
  id?: string;
  techTypes?: string[];
  ndefMessage?: TagRecord[] | null;
}

export type TagResult = { tag: Tag } | { ended: 'cancelled' | 'timeout' | 'lost' };

export interface TagReader {
  access: Access;
  /** Waits for one tag, until the signal aborts. The reader is released whatever happens. */
  read(signal: AbortSignal): Promise<TagResult>;
}
