import pLimit from 'p-limit';
import type { Keystore } from '@/device/keystore';
import { isId } from '@/utils/ids';

/** Where a table's record chain and schema chain end. */
export interface Anchor {
  seq: number;
  hash: string;
  schemaHash: string;
}

const TRAIL_MS = 500;

function entryName(tableId: string): string {
  return `anchor.${tableId}`;
}

/** The anchors in the keystore. Writes go out in order, so an anchor never moves back. */
export class Anchors {
  private readonly queue = pLimit(1);
  private readonly waiting = new Map<string, Anchor>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly keystore: Keystore) {}

  async read(tableId: string): Promise<Anchor | null> {
    const text = isId(tableId) ? await this.keystore.get(entryName(tableId)) : null;
    return text === null ? null : (JSON.parse(text) as Anchor);
  }

  create(tableId: string, anchor: Anchor): Promise<void> {
    return this.queue(() => this.write(tableId, anchor));
  }

  remove(tableId: string): Promise<void> {
    this.waiting.delete(tableId);
    return this.queue(() => this.keystore.remove(entryName(tableId)));
  }

  /** Call only after a durable commit. The keystore follows within a second, or at the next `flush`. */
  advance(tableId: string, anchor: Anchor): void {
    this.waiting.set(tableId, anchor);
    this.flushSoon();
  }

  /** Never rejects: a failed write stays waiting and is tried again. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.queue(async () => {
      for (const [tableId, anchor] of [...this.waiting]) {
        try {
          await this.write(tableId, anchor);
          if (this.waiting.get(tableId) === anchor) this.waiting.delete(tableId);
        } catch {
          this.flushSoon();
        }
      }
    });
  }

  private flushSoon(): void {
    this.timer ??= setTimeout(() => void this.flush(), TRAIL_MS);
  }

  private write(tableId: string, anchor: Anchor): Promise<void> {
    return this.keystore.set(entryName(tableId), JSON.stringify(anchor));
  }
}
