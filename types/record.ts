export const SOURCES = ['manual', 'workflow', 'ble'] as const;
export type Source = (typeof SOURCES)[number];

/** Keyed by column id, plus the reserved `$reason` and `$origin`. Stored data may hold anything. */
export type Values = Record<string, unknown>;

export interface RecordPayload {
  tableId: string;
  seq: number;
  createdAt: string;
  values: Values;
  source: Source;
  supersedes: string | null;
  voids: string | null;
  prevHash: string;
}

export interface SealedRecord extends RecordPayload {
  id: string;
  hash: string;
  signature: string;
}

export type VerifyState = 'notChecked' | 'verified' | 'failed';

export type RecordStatus = 'void marker' | 'voided' | 'amended' | 'current';

/** An amendment or a void marker. */
export type Correction = Pick<RecordPayload, 'seq' | 'supersedes' | 'voids'>;
