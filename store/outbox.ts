// Files on their way to the share sheet. They stay until the next launch, since the receiving app may read them late.

import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ByteSink } from '@/device/files';
import type { Store } from '@/store/store';
import { closing } from '@/utils/bytes';

const OUTBOX = 'outbox';

export interface OutgoingFile {
  path: string;
  name: string;
  mime: string;
}

export function clearOutbox(store: Store): Promise<void> {
  return store.device.files.remove(OUTBOX);
}

/** Leaves nothing behind when `write` fails or is cancelled. */
export async function writeOutgoing(
  { device }: Store,
  { name, mime }: Omit<OutgoingFile, 'path'>,
  write: (sink: ByteSink) => Promise<void>,
): Promise<OutgoingFile> {
  const path = `${OUTBOX}/${name}`;
  try {
    await closing(await device.files.create(path), write);
  } catch (error) {
    await device.files.remove(path);
    throw error;
  }
  return { path, name, mime };
}

export function writeOutgoingText(store: Store, name: string, mime: string, text: string): Promise<OutgoingFile> {
  return writeOutgoing(store, { name, mime }, (sink) => sink.write(utf8ToBytes(text)));
}
