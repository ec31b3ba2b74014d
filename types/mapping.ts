import { z } from 'zod';

export const COMMON_DECODERS = ['uint8', 'int16LE', 'uint16LE', 'int32LE', 'float32LE', 'utf8', 'json'] as const;

export const DECODERS = [
  ...COMMON_DECODERS,
  'int8',
  'int16BE',
  'uint16BE',
  'uint24LE',
  'uint32LE',
  'medfloat16',
  'medfloat32',
  'textNumber',
] as const;

export type Decoder = (typeof DECODERS)[number];

const readingShape = z.object({
  columnId: z.string(),
  decoder: z.enum(DECODERS),
  byteOffset: z.int().min(0),
  jsonPath: z.string().nullable(),
  scale: z.string(),
  offset: z.string(),
  /** The bytes, as hex in wire order, that the sensor sends when it has no reading. */
  noReading: z.string().nullable(),
});

export const mappingShape = z.object({
  id: z.string(),
  tableId: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  serviceUuid: z.string(),
  characteristicUuid: z.string(),
  mode: z.enum(['notify', 'poll']),
  pollSec: z.int().min(1),
  /** One for each value that is taken from a packet. Together they make one record. */
  readings: z.array(readingShape).min(1),
  /** Column id to text in the column's plain form. */
  constants: z.record(z.string(), z.string()),
  minIntervalMs: z.int().min(0),
  /** Bytes to write after each connect. */
  wake: z.object({ characteristicUuid: z.string(), hex: z.string() }).nullable(),
});

export type Reading = z.infer<typeof readingShape>;
export type Mapping = z.infer<typeof mappingShape>;

export type IngestionState = 'idle' | 'connecting' | 'running' | 'paused' | 'error';

/** What is remembered of a mapping's ingestion between launches. */
export interface IngestionMemory {
  state: IngestionState;
  insertCount: number;
  lastError: string | null;
}
