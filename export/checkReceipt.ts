import type { Checking } from '@/device/crypto';
import { type Manifest, Unreadable } from '@/export/format';
import { parseStrictly } from '@/export/json';
import { type Receipt, receiptShape } from '@/proof/receipt';
import type { SchemaVersion } from '@/proof/schema';
import { openSelfSigned } from '@/proof/statement';
import type { SealedRecord } from '@/types/record';

/** Compares one receipt with an export, as the export's sound parts go by. */
export class ReceiptCheck {
  private hashAtHead: string | undefined;
  private hasSchema = false;

  /** `receipt` is null for text that is not a validly signed receipt. */
  private constructor(readonly receipt: Receipt | null) {}

  static async open(text: string, checking: Checking): Promise<ReceiptCheck> {
    let candidate: unknown;
    try {
      candidate = parseStrictly(text, 'The receipt');
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
    }
    return new ReceiptCheck(await openSelfSigned(candidate, receiptShape, checking));
  }

  seeRecords(records: SealedRecord[]): void {
    const { tableId, headSeq } = this.receipt ?? {};
    this.hashAtHead ??= records.find((record) => record.seq === headSeq && record.tableId === tableId)?.hash;
  }

  seeSchemas(schemas: SchemaVersion[]): void {
    const { tableId, schemaHash } = this.receipt ?? {};
    this.hasSchema ||= schemas.some((version) => version.hash === schemaHash && version.tableId === tableId);
  }

  /** Whether the receipt's record is outside the exported range, so that nothing can be said. */
  get isOutOfRange(): boolean {
    return this.hashAtHead === undefined;
  }

  /** Why the export contradicts the receipt, or null when it doesn't. */
  contradiction(manifest: Manifest): string | null {
    const { receipt } = this;
    if (!receipt) return 'A receipt that was given is not a validly signed Sealbook receipt.';
    const { headSeq, createdAt } = receipt;
    const table = manifest.tables.find(
      ({ id, publicKey }) => id === receipt.tableId && publicKey === receipt.publicKey,
    );
    const subject = `The receipt of ${createdAt}`;
    if (!table) return `${subject} is for a table that this export doesn’t hold under the same key.`;
    if (!this.hasSchema) return `${subject} names a version of the columns that this export doesn’t hold.`;
    if (headSeq > table.headSeq) {
      return `${subject} covers records up to ${headSeq}, but the exported table ends at ${table.headSeq}. Records were removed, or the export is older than the receipt.`;
    }
    if (this.isOutOfRange || this.hashAtHead === receipt.headHash) return null;
    return `${subject} has another hash for record ${headSeq}. The history up to that record was rewritten.`;
  }
}
