// Files that could not be stored. They are held past their form, for as long as the app runs.

import type { PickedFile } from '@/device/media';
import type { Store } from '@/store/store';
import type { DraftSlot } from '@/types/draft';
import type { MediaOrigin } from '@/types/value';
import { messageOf } from '@/utils/errors';

/** Its column can't be saved until the user tries again or lets it go. */
interface Unstored {
  problem: string;
  /** A photo or recording that exists nowhere else. */
  kept?: { via: MediaOrigin['via']; picked: PickedFile };
}

/** By column id. */
export type UnstoredFiles = Record<string, Unstored | undefined>;

const held = new WeakMap<Store, Record<string, UnstoredFiles>>();

export function isOnlyCopy(via: MediaOrigin['via']): boolean {
  return via === 'camera' || via === 'microphone';
}

export function unstoredAfter(error: unknown, via: MediaOrigin['via'], picked: PickedFile): Unstored {
  return { problem: messageOf(error), kept: isOnlyCopy(via) ? { via, picked } : undefined };
}

export function readUnstored(store: Store, tableId: string, slot: DraftSlot): UnstoredFiles {
  return held.get(store)?.[`${tableId} ${slot}`] ?? {};
}

export function holdUnstored(store: Store, tableId: string, slot: DraftSlot, files: UnstoredFiles): void {
  held.set(store, { ...held.get(store), [`${tableId} ${slot}`]: files });
}
