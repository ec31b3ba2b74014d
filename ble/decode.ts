import { bytesToHex } from '@noble/hashes/utils.js';
import { Big } from 'big.js';
import { BINARY_DECODERS } from '@/ble/binary';
import { firstNumber, jsonValue, onlyNumber, textOf } from '@/ble/textual';
import type { Reading } from '@/types/mapping';
import { Refusal } from '@/utils/errors';
import { plural } from '@/utils/text';

export interface Formula extends Pick<Reading, 'decoder' | 'byteOffset' | 'jsonPath' | 'noReading'> {
  scale: string | number;
  offset: string | number;
}

export type Decoded = { value: string } | { skipped: string };

/** The part of a packet that a reading decodes. Text runs to the end. */
export function bytesInUse(payload: Uint8Array, { decoder, byteOffset }: Formula): Uint8Array {
  return payload.subarray(byteOffset, byteOffset + (BINARY_DECODERS[decoder]?.width ?? payload.length));
}

/** raw × scale + offset in exact decimal arithmetic, or why the packet gives no value. */
export function decodeReading(payload: Uint8Array, reading: Formula): Decoded {
  try {
    const raw = rawValue(payload, reading);
    const isUnscaled = new Big(reading.scale).eq(1) && new Big(reading.offset).eq(0);
    if (typeof raw === 'string' && isUnscaled) return { value: raw };
    const number = typeof raw === 'string' ? onlyNumber(raw) : raw;
    return { value: number.times(reading.scale).plus(reading.offset).toFixed() };
  } catch (error) {
    if (error instanceof Refusal) return { skipped: error.message };
    throw error;
  }
}

function rawValue(payload: Uint8Array, reading: Formula): Big | string {
  const binary = BINARY_DECODERS[reading.decoder];
  const needed = reading.byteOffset + (binary?.width ?? 1);
  if (payload.length < needed) {
    throw new Refusal(`The packet has ${plural(payload.length, 'byte')}, and the reading needs ${needed}.`);
  }
  const bytes = bytesInUse(payload, reading);
  if (isNoReading(bytesToHex(bytes), reading.noReading?.toLowerCase(), !binary)) {
    throw new Refusal('The sensor has no reading.');
  }
  if (binary) return new Big(binary.read(new DataView(bytes.buffer, bytes.byteOffset, bytes.length)));
  const text = textOf(bytes);
  if (reading.decoder === 'textNumber') return firstNumber(text);
  const value = reading.decoder === 'json' ? jsonValue(text, reading.jsonPath ?? '$') : text;
  if (value === '') throw new Refusal('The value is empty.');
  return value;
}

function isNoReading(hex: string, pattern: string | undefined, isText: boolean): boolean {
  if (!pattern || !hex.startsWith(pattern)) return false;
  return hex === pattern || (isText && /^(00|0a|0d)+$/.test(hex.slice(pattern.length)));
}
