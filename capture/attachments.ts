import type { PickedFile, Pickers } from '@/device/media';
import { awaitingDrafts, readDraft, writeDraft } from '@/store/drafts';
import { keepFile } from '@/store/media';
import type { Store } from '@/store/store';
import type { Cell, MediaOrigin } from '@/types/value';
import { closing } from '@/utils/bytes';
import { UNKNOWN_MIME } from '@/utils/fileNames';
import { nowIso } from '@/utils/time';

/** Moves a picked file into the table's folder. The picker's copy goes, whether or not the file is accepted. */
export async function attachFile(
  store: Store,
  tableId: string,
  { uri, mime: given, name }: PickedFile,
  via: MediaOrigin['via'],
): Promise<Cell> {
  const { files } = store.device;
  const mime = given || UNKNOWN_MIME;
  const at = nowIso();
  try {
    const file = await closing(await files.openPicked(uri), (source) =>
      keepFile(store, tableId, source, { mime, name }),
    );
    return { value: file.sha256, file, origin: { via, at, mime, bytes: file.bytes, ...(name ? { name } : {}) } };
  } finally {
    await files.discardPicked(uri);
  }
}

/** At launch: puts a photo that arrived after Android ended the app into the draft that was waiting for it. */
export async function recoverPhoto(store: Store, pickers: Pick<Pickers, 'recoverPhoto'>): Promise<void> {
  for (const { tableId, slot } of await awaitingDrafts(store)) {
    const draft = await readDraft(store, tableId, slot);
    if (!draft?.awaiting) continue;
    const picked = await pickers.recoverPhoto();
    const cell = picked && (await attachFile(store, tableId, picked, draft.awaiting.via));
    const entries = cell ? { ...draft.entries, [draft.awaiting.columnId]: cell } : draft.entries;
    await writeDraft(store, tableId, slot, { entries, touched: draft.touched || cell !== null });
  }
}
