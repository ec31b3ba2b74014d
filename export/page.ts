import { encodeUtf8 } from '@/utils/text';

const CHUNK_CHARACTERS = 200_000;

/** A JSON list, held as bytes. */
export class Page {
  size = 0;
  isEmpty = true;
  private readonly chunks: Uint8Array[] = [];
  private text = '[';

  add(item: unknown): void {
    this.text += (this.isEmpty ? '' : ',') + JSON.stringify(item);
    this.isEmpty = false;
    if (this.text.length > CHUNK_CHARACTERS) this.encode();
  }

  close(): Uint8Array[] {
    this.text += ']';
    this.encode();
    return this.chunks;
  }

  private encode(): void {
    const chunk = encodeUtf8(this.text);
    this.chunks.push(chunk);
    this.size += chunk.length;
    this.text = '';
  }
}
