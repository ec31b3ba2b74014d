import { holdUnstored, isOnlyCopy, readUnstored, unstoredAfter } from '@/capture/unstored';
import type { PickedFile, Pickers } from '@/device/media';
import { awaitingDrafts, holdDraft, readDraft, writeDraft } from '@/store/drafts';
import { keepFile } from '@/store/media';
import type { Store } from '@/store/store';
import type { Cell, MediaOrigin } from '@/types/value';
import { closing } from '@/utils/bytes';
import { UNKNOWN_MIME } from '@/utils/fileNames';
import { nowIso } from '@/utils/time';

/** Moves a picked file into the table's folder. A refused file's temporary copy goes too, unless it is the only one. */
export async function attachFile(
  store: Store,
  tableId: string,
  { uri, mime: given, name }: PickedFile,
  via: MediaOrigin['via'],
): Promise<Cell> {
  const { files } = store.device;
  const mime = given || UNKNOWN_MIME;
  const at = nowIso();
  let mayDiscard = !isOnlyCopy(via);
  try {
    const file = await closing(await files.openPicked(uri), (source) =>
      keepFile(store, tableId, source, { mime, name }),
    );
    mayDiscard = true;
    return { value: file.sha256, file, origin: { via, at, mime, bytes: file.bytes, ...(name ? { name } : {}) } };
  } finally {
    if (mayDiscard) await files.discardPicked(uri);
  }
}

/** Puts a photo that arrived after Android ended the app, or just its screens, into the draft that was waiting for it. */
export async function recoverPhoto(store: Store, pickers: Pick<Pickers, 'recoverPhoto'>): Promise<void> {
  for (const { tableId, slot } of await awaitingDrafts(store)) {
    const draft = await readDraft(store, tableId, slot);
    if (!draft?.awaiting) continue;
    const picked = await pickers.recoverPhoto();
    const { columnId, via } = draft.awaiting;
    const entries = { ...draft.entries };
    if (picked) {
      const unstored = { ...readUnstored(store, tableId, slot), [columnId]: undefined };
      try {
        entries[columnId] = await attachFile(store, tableId, picked, via);
      } catch (error) {
        unstored[columnId] = unstoredAfter(error, via, picked);
      }
      holdUnstored(store, tableId, slot, unstored);
    }
    const recovered = { entries, touched: draft.touched || picked !== null };
    holdDraft(store, tableId, slot, recovered);
    await writeDraft(store, tableId, slot, recovered);
  }
}
