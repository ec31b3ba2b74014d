import { Big } from 'big.js';
import type { Decoder } from '@/types/mapping';
import { Refusal } from '@/utils/errors';

interface BinaryDecoder {
  width: number;
  /** Throws a Refusal for bytes that stand for no number. */
  read(view: DataView): Big.BigSource;
}

export const BINARY_DECODERS: Partial<Record<Decoder, BinaryDecoder>> = {
  uint8: { width: 1, read: (view) => view.getUint8(0) },
  int8: { width: 1, read: (view) => view.getInt8(0) },
  int16LE: { width: 2, read: (view) => view.getInt16(0, true) },
  uint16LE: { width: 2, read: (view) => view.getUint16(0, true) },
  int16BE: { width: 2, read: (view) => view.getInt16(0) },
  uint16BE: { width: 2, read: (view) => view.getUint16(0) },
  uint24LE: { width: 3, read: (view) => view.getUint16(0, true) + view.getUint8(2) * 0x10000 },
  int32LE: { width: 4, read: (view) => view.getInt32(0, true) },
  uint32LE: { width: 4, read: (view) => view.getUint32(0, true) },
  float32LE: { width: 4, read: (view) => shortestDecimal(view.getFloat32(0, true)) },
  medfloat16: { width: 2, read: (view) => medicalFloat(view.getInt16(0, true), 12) },
  medfloat32: { width: 4, read: (view) => medicalFloat(view.getInt32(0, true), 24) },
};

function shortestDecimal(float: number): Big {
  if (!Number.isFinite(float)) throw new Refusal(`The sensor sent ${float}.`);
  const exact = new Big(float);
  for (let digits = 1; ; digits += 1) {
    // At a power of two the gap above is twice the gap below, so rounding up can fit where the nearest does not.
    const candidates = [exact.prec(digits, Big.roundHalfEven), exact.prec(digits, Big.roundUp)];
    const fitting = candidates.find((candidate) => Math.fround(candidate.toNumber()) === float);
    if (fitting) return fitting;
  }
}

// IEEE 11073: a signed power of ten above a signed mantissa. The five values around the mantissa's
// sign bit, with a power of zero, stand for NaN, the infinities, "not at this resolution" and "reserved".
function medicalFloat(word: number, mantissaBits: number): string {
  if (Math.abs(word - 2 ** (mantissaBits - 1)) <= 2) throw new Refusal('The sensor sent a reserved value.');
  const spare = 32 - mantissaBits;
  return `${(word << spare) >> spare}e${word >> mantissaBits}`;
}
