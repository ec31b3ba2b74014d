// An export is a bundle, {format, version, manifest, tables}, alone or in a ZIP with its pages, CSVs and media.
// The manifest is a signed statement of what the bundle must hold.

import { z } from 'zod';
import { failureShape } from '@/proof/failure';
import { isPublicKey } from '@/proof/keys';
import { Refusal } from '@/utils/errors';

export const FORMAT = 'sealbook-export';
export const VERSION = 1;
export const BUNDLE_PATH = 'proofs.json';
export const README_PATH = 'README.txt';

const publicKey = z.string().refine(isPublicKey);
const seq = z.int().min(0);

const manifestTableShape = z.strictObject({
  id: z.string(),
  publicKey,
  headSeq: seq,
  schemaHash: z.string(),
  firstSeq: seq.min(1),
  lastSeq: seq,
  lastHash: z.string(),
  later: z.array(z.strictObject({ seq, supersedes: z.string().nullable(), voids: z.string().nullable() })),
  failure: failureShape.nullable(),
  csv: z.string().nullable(),
});

export const manifestShape = z.strictObject({
  kind: z.literal('export'),
  version: z.literal(VERSION),
  createdAt: z.string(),
  publicKey,
  database: z.strictObject({ id: z.string(), name: z.string() }),
  range: z.strictObject({ from: z.string().nullable(), to: z.string().nullable() }),
  media: z.boolean(),
  csvSeparator: z.enum([',', ';']).nullable(),
  tables: z.array(manifestTableShape),
  hash: z.string(),
  signature: z.string(),
});

const list = z.custom<unknown[]>(Array.isArray);

export const bundleShape = z.strictObject({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  manifest: z.unknown(),
  tables: z.array(z.strictObject({ id: z.unknown(), schemas: list, records: list, pages: z.array(z.string()) })),
});

export type Manifest = z.infer<typeof manifestShape>;
export type ManifestTable = z.infer<typeof manifestTableShape>;
export type Bundle = z.infer<typeof bundleShape>;
export type BundleTable = Bundle['tables'][number];
export type Separator = NonNullable<Manifest['csvSeparator']>;

/** Input that is not an export, is of a newer version, is cut short or is over a limit. */
export class Unreadable extends Refusal {}
