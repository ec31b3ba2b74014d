import type { CorrectionReport, TableReport } from '@/export/report';
import { noteCorrection } from '@/proof/corrections';
import type { SchemaVersion } from '@/proof/schema';
import type { Correction, SealedRecord } from '@/types/record';
import { reasonOf } from '@/utils/values';

/** What an auditor is told about a table's sound records, gathered in one pass. */
export class Summary {
  readonly corrections = new Map<string, Correction>();
  clockWentBackAt: number | null = null;
  private readonly found: (Omit<CorrectionReport, 'target'> & { tag: number })[] = [];
  // Eight bytes a record, where a million ids would take a hundred megabytes.
  private readonly tags: number[] = [];
  private lastTime = '';

  constructor(private readonly firstSeq: number) {}

  add(record: SealedRecord): void {
    this.tags.push(tagOf(record.id));
    if (record.createdAt < this.lastTime) this.clockWentBackAt ??= record.seq;
    this.lastTime = record.createdAt;
    if (record.supersedes !== null || record.voids !== null) this.addCorrection(record, reasonOf(record.values), false);
  }

  addCorrection(correction: Correction, reason: string, isLater: boolean): void {
    const { seq, supersedes, voids } = correction;
    noteCorrection(this.corrections, correction);
    if (supersedes !== null) this.found.push({ seq, kind: 'amends', tag: tagOf(supersedes), reason, isLater });
    if (voids !== null) this.found.push({ seq, kind: 'voids', tag: tagOf(voids), reason, isLater });
  }

  get listed(): CorrectionReport[] {
    const seqs = new Map<number, number | null>(this.found.map(({ tag }) => [tag, null]));
    this.tags.forEach((tag, index) => seqs.has(tag) && seqs.set(tag, this.firstSeq + index));
    return this.found.map(({ tag, ...correction }) => ({ ...correction, target: seqs.get(tag) ?? null }));
  }
}

// 52 bits of an id. They only put a seq to it in the report; a record's status goes by the whole id.
function tagOf(id: string): number {
  return parseInt(id.slice(0, 8), 16) * 2 ** 20 + parseInt(id.slice(-5), 16);
}

export function renamesIn(schemas: SchemaVersion[]): TableReport['renames'] {
  return schemas.flatMap(({ columns, afterSeq }, index) =>
    columns.flatMap(({ id, name: to }) => {
      const from = schemas[index - 1]?.columns.find((column) => column.id === id)?.name;
      return from === undefined || from === to ? [] : { from, to, afterSeq };
    }),
  );
}
