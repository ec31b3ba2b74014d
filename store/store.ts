import type { LimitFunction } from 'p-limit';
import type { StorageDevice } from '@/device/device';
import type { Failure } from '@/proof/failure';
import type { SchemaVersion } from '@/proof/schema';
import type { Checker, Sealer } from '@/proof/statement';
import type { Anchor, Anchors } from '@/store/anchors';
import type { Connection } from '@/store/connection';
import type { Draft } from '@/types/draft';
import type { Correction } from '@/types/record';
import type { Emitter } from '@/utils/emitter';

export interface Keys {
  publicKey: string;
  sealer: Sealer;
  /** One for the current key, then one for each earlier key, by public key. */
  checkers: Map<string, Checker>;
}

/** How far a table has been verified since the app started. */
export interface Pass {
  seq: number;
  hash: string;
  /** The verified amendments and void markers, by the id of the record that they correct. */
  corrections: Map<string, Correction>;
}

/** Sensor records, and the checks that follow them, come in a `stream` that screens follow at their own pace. */
export type ChangeKind = 'edit' | 'stream';

/** An open store. The maps are keyed by table id, and hold what is known without trusting the database. */
export interface Store {
  device: StorageDevice;
  db: Connection;
  anchors: Anchors;
  changes: Emitter<ChangeKind>;
  /** The ids of tables that were deleted, or continued in a new table. */
  retired: Emitter<string>;
  keys?: Promise<Keys | null>;
  heads: Map<string, Anchor>;
  schemas: Map<string, { source: string; stored: unknown[]; sound: SchemaVersion[] }>;
  passes: Map<string, Pass>;
  failures: Map<string, Failure>;
  /** Drafts by slot, which outlive their form even when the disk is too full to take them. */
  drafts: Map<string, Map<string, Draft | null>>;
  /**
   * Forms open, write drafts, copy files and save in turn. So no record is sealed without a file that is on its
   * way, and no late draft brings a saved record back.
   */
  formQueue: LimitFunction;
  /** The media files that were written or hashed since the app started. */
  freshFiles: Set<string>;
}
