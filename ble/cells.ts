import { bytesToHex } from '@noble/hashes/utils.js';
import { bytesInUse, decodeReading } from '@/ble/decode';
import type { Packet } from '@/ble/packet';
import { onlyNumber } from '@/ble/textual';
import type { ColumnType, SignedColumn } from '@/types/column';
import type { Mapping, Reading } from '@/types/mapping';
import type { Cell, Value } from '@/types/value';
import { Refusal } from '@/utils/errors';
import { valueProblem } from '@/utils/values';

/** One reading of a packet as its column's value, with all that is needed to decode it again. Throws a Refusal. */
export function readingCell(
  { deviceId, characteristicUuid }: Pick<Mapping, 'deviceId' | 'characteristicUuid'>,
  reading: Reading,
  column: Pick<SignedColumn, 'type'>,
  packet: Packet,
): Cell {
  const decoded = decodeReading(packet.bytes, reading);
  if ('skipped' in decoded) throw new Refusal(decoded.skipped);
  const value = fit(decoded.value, column.type);
  const problem = valueProblem(column.type, value);
  if (problem) throw new Refusal(problem);
  const { byteOffset, decoder, jsonPath, scale, offset } = reading;
  return {
    value,
    origin: {
      via: 'ble',
      at: packet.at,
      device: deviceId,
      characteristic: characteristicUuid,
      raw: bytesToHex(bytesInUse(packet.bytes, reading)),
      byteOffset,
      decoder,
      ...(decoder === 'json' && jsonPath ? { jsonPath } : {}),
      scale,
      offset,
    },
  };
}

function fit(text: string, type: ColumnType): Value {
  if (type === 'boolean') {
    if (text !== 'true' && text !== 'false') throw new Refusal('The value is neither true nor false.');
    return text === 'true';
  }
  if (type !== 'integer' && type !== 'decimal') return text;
  const plain = onlyNumber(text).toFixed();
  if (type === 'decimal') return valueProblem(type, text) || /^-[0.]+$/.test(text) ? plain : text;
  if (plain.includes('.')) throw new Refusal(`${plain} is not a whole number.`);
  return Number(plain);
}
