// A mapping as it is typed, and the way from there to one that can be stored.

import { BINARY_DECODERS } from '@/ble/binary';
import type { FeedSource } from '@/ble/feed';
import { targetOf } from '@/ble/rules';
import { parseUuid, shortUuid, standardFormat } from '@/ble/standard';
import { stepsOfPath } from '@/ble/textual';
import { type DecimalMark, parseDecimal, parseInteger } from '@/capture/numbers';
import { fromPreset, toPreset } from '@/capture/presets';
import { type Column, isMediaType } from '@/types/column';
import type { Decoder, Mapping, Reading } from '@/types/mapping';
import type { Entries } from '@/types/value';
import { collectRefusal, type FieldErrors, hasErrors, Refusal } from '@/utils/errors';
import { formatCount, plural } from '@/utils/text';

const LONGEST_PACKET = 512;
const LONGEST_POLL_S = 3600;
const LONGEST_INTERVAL_MS = 86_400_000;

export interface TypedReading extends Record<Exclude<keyof Reading, 'decoder'>, string> {
  decoder: Decoder;
}

export interface TypedMapping extends Omit<Mapping, 'pollSec' | 'readings' | 'constants' | 'minIntervalMs' | 'wake'> {
  pollSec: string;
  readings: TypedReading[];
  constants: Entries;
  minIntervalMs: string;
  wakeUuid: string;
  wakeHex: string;
}

/** `value` is there only when no field has an error. */
export interface Parsed<Value> {
  value?: Value;
  errors: FieldErrors;
}

export function newReading(characteristicUuid = ''): Reading {
  const plain = { columnId: '', byteOffset: 0, jsonPath: null, scale: '1', offset: '0', noReading: null };
  return { ...plain, decoder: 'uint8', ...standardFormat(characteristicUuid) };
}

export function typeReading(reading: Reading, mark: DecimalMark): TypedReading {
  return {
    ...reading,
    byteOffset: String(reading.byteOffset),
    jsonPath: reading.jsonPath ?? '',
    scale: reading.scale.replace('.', mark),
    offset: reading.offset.replace('.', mark),
    noReading: reading.noReading ?? '',
  };
}

export function typeMapping({ wake, ...mapping }: Mapping, columns: Column[], mark: DecimalMark): TypedMapping {
  return {
    ...mapping,
    characteristicUuid: shortUuid(mapping.characteristicUuid),
    pollSec: String(mapping.pollSec),
    readings: mapping.readings.map((reading) => typeReading(reading, mark)),
    constants: Object.fromEntries(
      columns.map((column) => [column.id, fromPreset(column, mapping.constants[column.id])]),
    ),
    minIntervalMs: String(mapping.minIntervalMs),
    wakeUuid: shortUuid(wake?.characteristicUuid ?? ''),
    wakeHex: wake?.hex ?? '',
  };
}

export function constantColumns(typed: TypedMapping, columns: Column[]): Column[] {
  return columns.filter(
    ({ id, type }) => !isMediaType(type) && !typed.readings.some((reading) => reading.columnId === id),
  );
}

export function parseSource(typed: TypedMapping, mark: DecimalMark): Parsed<FeedSource> {
  const errors: FieldErrors = {};
  const { deviceId, serviceUuid, mode } = typed;
  const characteristicUuid = collectRefusal(errors, 'characteristicUuid', () => uuid(typed.characteristicUuid)) ?? '';
  const readPollSec = (): number => wholeBetween(typed.pollSec, 1, LONGEST_POLL_S, mark);
  const pollSec = collectRefusal(mode === 'poll' ? errors : {}, 'pollSec', readPollSec) ?? 1;
  const hex = collectRefusal(errors, 'wakeHex', () => hexBytes(typed.wakeHex));
  const wakeUuid = hex && collectRefusal(errors, 'wakeUuid', () => uuid(typed.wakeUuid.trim() || characteristicUuid));
  const wake = hex && wakeUuid ? { characteristicUuid: wakeUuid, hex } : null;
  return parsed({ deviceId, serviceUuid, characteristicUuid, mode, pollSec, wake }, errors);
}

export function parseReading(typed: TypedReading, mark: DecimalMark): Parsed<Reading> {
  const errors: FieldErrors = {};
  const { columnId, decoder } = typed;
  const field = <Value>(name: keyof Reading, read: (text: string) => Value): Value =>
    collectRefusal(errors, name, () => read(typed[name].trim())) as Value;
  const reading: Reading = {
    columnId,
    decoder,
    byteOffset: field('byteOffset', (text) => wholeBetween(text || '0', 0, LONGEST_PACKET - 1, mark)),
    jsonPath: decoder === 'json' ? field('jsonPath', jsonPath) : null,
    scale: field('scale', (text) => scale(text || '1', mark)),
    offset: field('offset', (text) => parseDecimal(text || '0', mark)),
    noReading: field('noReading', (text) => pattern(text, decoder)),
  };
  return parsed(reading, errors);
}

/** A reading's errors are filed as `<index>.<field>`, and a constant's under its column's id. */
export function parseMapping(typed: TypedMapping, columns: Column[], mark: DecimalMark): Parsed<Mapping> {
  const { value: source, errors } = parseSource(typed, mark);
  if (!typed.tableId) errors.tableId = 'Choose a table.';
  const readings = typed.readings.flatMap((typedReading, index) => {
    const { value: reading, errors: own } = parseReading(typedReading, mark);
    if (reading) collectRefusal(own, 'columnId', () => targetOf(reading, columns));
    if (typed.readings.findIndex(({ columnId }) => columnId === typedReading.columnId) < index) {
      own.columnId ??= 'Another reading already fills this column.';
    }
    for (const [field, error] of Object.entries(own)) errors[`${index}.${field}`] = error;
    return reading ?? [];
  });
  const constants: Mapping['constants'] = {};
  for (const column of constantColumns(typed, columns)) {
    const preset = collectRefusal(errors, column.id, () => toPreset(column, typed.constants[column.id], mark));
    if (preset) constants[column.id] = preset;
  }
  const readInterval = (): number => wholeBetween(typed.minIntervalMs.trim() || '0', 0, LONGEST_INTERVAL_MS, mark);
  const minIntervalMs = collectRefusal(errors, 'minIntervalMs', readInterval) ?? 0;
  const { id, tableId, deviceName } = typed;
  return source
    ? parsed({ ...source, id, tableId, deviceName, readings, constants, minIntervalMs }, errors)
    : { errors };
}

function parsed<Value>(value: Value, errors: FieldErrors): Parsed<Value> {
  return hasErrors(errors) ? { errors } : { value, errors };
}

function wholeBetween(typed: string, least: number, most: number, mark: DecimalMark): number {
  const number = parseInteger(typed, mark);
  if (number < least || number > most) throw new Refusal(`Enter a whole number from ${least} to ${formatCount(most)}.`);
  return number;
}

function scale(typed: string, mark: DecimalMark): string {
  const decimal = parseDecimal(typed, mark);
  if (!/[1-9]/.test(decimal)) throw new Refusal('A scale of 0 would make every reading the same.');
  return decimal;
}

function uuid(typed: string): string {
  const full = parseUuid(typed);
  if (!full) throw new Refusal('Enter a UUID of 4, 8 or 32 hex digits, such as 2A6E.');
  return full;
}

function jsonPath(typed: string): string {
  if (typed === '') throw new Refusal('Enter a path, such as temp or $.s[0].t.');
  const path = typed.replace(/[‘’“”]/g, "'");
  stepsOfPath(path);
  return path;
}

function hexBytes(typed: string): string {
  const groups = typed
    .toLowerCase()
    .split(/[\s,:-]+/)
    .map((group) => group.replace(/^0x/, ''));
  if (!groups.every((group) => /^([0-9a-f]{2})*$/.test(group))) {
    throw new Refusal('Enter bytes as pairs of hex digits, such as 00 80.');
  }
  if (groups.join('').length > 2 * LONGEST_PACKET) throw new Refusal(`Enter at most ${LONGEST_PACKET} bytes.`);
  return groups.join('');
}

function pattern(typed: string, decoder: Decoder): string | null {
  const hex = hexBytes(typed);
  const width = BINARY_DECODERS[decoder]?.width;
  if (hex && width && hex.length !== 2 * width) throw new Refusal(`Enter ${plural(width, 'byte')}, as ${decoder} has.`);
  return hex || null;
}
