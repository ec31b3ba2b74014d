// Files on their way to the share sheet. They stay until the next launch, since the receiving app may read them late.

import type { ByteSink } from '@/device/files';
import type { Store } from '@/store/store';
import { chunksOf, closing } from '@/utils/bytes';
import { Refusal } from '@/utils/errors';
import { safeStem } from '@/utils/fileNames';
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

/** A stored file under a name that means something to whoever gets it. */
export async function copyOutgoing(store: Store, path: string, title: string, mime: string): Promise<OutgoingFile> {
  const source = await store.device.files.open(path);
  if (!source) throw new Refusal('The file is missing.');
  const name = safeStem(title.replace(/\.\w{1,8}$/, '')) + path.slice(path.lastIndexOf('.'));
  return closing(source, () =>
    writeOutgoing(store, { name, mime }, async (sink) => {
      for await (const chunk of chunksOf(source)) await sink.write(chunk);
    }),
  );
}
