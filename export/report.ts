import type { Failure } from '@/proof/failure';

export type Verdict = 'verified' | 'failed' | 'unreadable' | 'unconfirmed';

export interface ExportFailure {
  reason: Failure['reason'] | 'manifest' | 'key' | 'csv' | 'receipt';
  seq: number | null;
  table: string | null;
  message: string;
}

export interface CorrectionReport {
  seq: number;
  kind: 'amends' | 'voids';
  /** The seq of the corrected record, or null when that is before the exported range. */
  target: number | null;
  reason: string;
  /** Whether it was made after the exported range. */
  isLater: boolean;
}

/** A table that passed. */
export interface TableReport {
  id: string;
  name: string;
  fingerprint: string;
  firstSeq: number;
  lastSeq: number;
  headSeq: number;
  corrections: CorrectionReport[];
  renames: { from: string; to: string; afterSeq: number }[];
  filesChecked: number;
  filesAbsent: number;
  clockWentBackAt: number | null;
}

/** What checking an export found. Its texts come from the file, so they must not reach a terminal as they are. */
export interface Report {
  verdict: Verdict;
  failure: ExportFailure | null;
  /** Why the export is unreadable, or each reason why it is unconfirmed. */
  doubts: string[];
  /** From the manifest, once its signature has passed. */
  origin: { database: string; createdAt: string; fingerprint: string; from: string | null; to: string | null } | null;
  tables: TableReport[];
  receiptsMatched: number;
  uncoveredFiles: string[];
}

export function newReport(verdict: Verdict, doubts: string[] = []): Report {
  return { verdict, failure: null, doubts, origin: null, tables: [], receiptsMatched: 0, uncoveredFiles: [] };
}
