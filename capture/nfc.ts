import { recordText } from '@/capture/ndef';
import type { Tag, TagReader } from '@/device/nfc';
import type { Cell } from '@/types/value';
import { nowIso } from '@/utils/time';

export const TAG_DEADLINE_MS = 30_000;

export type TagOutcome = { cell: Cell } | { ended: 'cancelled' | 'timeout' | 'lost' };

/** A tag's first text or URI that isn't empty, or else its id. Both are the same on Android and iOS. */
export function readTag(tag: Tag): { text: string; uid: string } {
  const bytes: string[] = tag.id?.toUpperCase().match(/[0-9A-F]{2}/g) ?? [];
  // Android gives an ISO 15693 id in the order it is sent, last byte first.
  const uid = (tag.techTypes?.includes('android.nfc.tech.NfcV') ? bytes.reverse() : bytes).join('');
  return { text: tag.ndefMessage?.map(recordText).find((text) => text.trim() !== '') ?? uid, uid };
}

/** Waits for a tag. Android would wait for ever, so the deadline is ours. */
export async function waitForTag(reader: TagReader, signal: AbortSignal): Promise<TagOutcome> {
  const waiting = new AbortController();
  const stop = (): void => waiting.abort();
  const deadline = setTimeout(stop, TAG_DEADLINE_MS);
  signal.addEventListener('abort', stop);
  try {
    const result = await reader.read(waiting.signal);
    if (signal.aborted) return { ended: 'cancelled' };
    if ('ended' in result) return waiting.signal.aborted ? { ended: 'timeout' } : result;
    const { text, uid } = readTag(result.tag);
    return text === '' ? { ended: 'lost' } : { cell: { value: text, origin: { via: 'nfc', at: nowIso(), uid } } };
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener('abort', stop);
  }
}
