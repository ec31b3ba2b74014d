// Files on their way to the share sheet. They stay until the next launch, since the receiving app may read them late.

import type { ByteSink } from '@/device/files';
import type { Store } from '@/store/store';
import { closing } from '@/utils/bytes';
import { encodeUtf8 } from '@/utils/text';

export const OUTBOX = 'outbox';

export interface OutgoingFile {
  path: string;
  name: string;
  mime: string;
}

/** The folder itself stays, since it carries the flag that keeps it out of backups. */
export async function clearOutbox({ device: { files } }: Store): Promise<void> {
  for (const name of await files.list(OUTBOX)) await files.remove(`${OUTBOX}/${name}`);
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
  return writeOutgoing(store, { name, mime }, (sink) => sink.write(encodeUtf8(text)));
}
