// A record is corrected by a later one that names its id: in `supersedes` to amend it, in `voids` to void it.

import type { Correction, RecordStatus } from '@/types/record';

/** Files the record under the id that it corrects, if any. A void outranks an amendment. */
export function noteCorrection(corrections: Map<string, Correction>, { seq, supersedes, voids }: Correction): void {
  if (supersedes !== null && !corrections.has(supersedes)) corrections.set(supersedes, { seq, supersedes, voids });
  if (voids !== null) corrections.set(voids, { seq, supersedes, voids });
}

export function statusOf(record: { id: string; voids: string | null }, correction?: Correction): RecordStatus {
  if (record.voids !== null) return 'void marker';
  if (!correction) return 'current';
  return correction.voids === record.id ? 'voided' : 'amended';
}
