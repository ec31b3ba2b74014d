import { assert, constantFrom, float, integer, nat, oneof, property, string, uint8Array } from 'fast-check';
import { expect, test } from 'vitest';
import { readingCell } from '@/ble/cells';
import { decodeReading } from '@/ble/decode';
import { newReading, parseMapping, typeMapping } from '@/ble/mappingForm';
import { parseUuid } from '@/ble/standard';
import { DECODERS } from '@/types/mapping';
import { mappingFor } from '@/test/fakes/peripheral';
import { cases, column } from './support/world';

const hex = (digits) => Buffer.from(digits, 'hex');
const decode = (bytes, reading) => decodeReading(bytes, { ...newReading(), ...reading }).value ?? null;

test.each(cases('ble.json'))('$what, $hex', ({ hex: digits, reading, expected }) => {
  expect(decodeReading(hex(digits), reading)).toEqual(
    expected === null ? { skipped: expect.any(String) } : { value: expected },
  );
});

test.each([
  ['int32LE', '00000080', '-2147483648'],
  ['float32LE', '00000080', '0'],
  ['float32LE', '95bfd633', '0.0000001'],
  ['float32LE', 'ffff7f7f', '340282350000000000000000000000000000000'],
  ['float32LE', '000080ff', null],
  ...['ff07', '0008', 'fe07', '0208', '0108'].map((digits) => ['medfloat16', digits, null]),
  ...['ffff7f00', '00008000', 'feff7f00', '02008000', '01008000'].map((digits) => ['medfloat32', digits, null]),
  ['medfloat16', 'fd07', '2045'],
  ['medfloat16', 'fff7', '204.7'],
  ['medfloat16', 'ffff', '-0.1'],
  ['medfloat32', 'ffffff02', '-100'],
  ['utf8', 'c328', null],
  ['utf8', '000d0a', null],
])('%s of %s is %s', (decoder, digits, value) => expect(decode(hex(digits), { decoder })).toBe(value));

test.each([
  ['T=-1.5e-2C', '-0.015'],
  ['ST,GS,+  12.50kg', '12.5'],
  ['−.5', '-0.5'],
  ['-0.0', '0'],
  ['23.5,41.2', '23.5'],
  ['23.512,41.2', '23.512'],
  ['1,234.5', null],
  ['1.234,5', null],
  ['v1.2.3', null],
  ['1e999999999', null],
  ['ERR', null],
])('the first number in "%s" is %s', (text, value) =>
  expect(decode(Buffer.from(text), { decoder: 'textNumber' })).toBe(value),
);

test.each([
  ['{"s":[{"t":2.50}]}', '$.s[0].t', '2.5'],
  ['[1,{"a b":1E2}]', "$[1]['a b']", '100'],
  ['{"a":"1\\"2","n":12345678901234567890.10}', 'n', '12345678901234567890.1'],
  ['{"t":"23.50"}', 't', '23.50'],
  ['{"open":false}', 'open', 'false'],
  ['7', '$', '7'],
  ['{"t":null}', 't', null],
  ['{"t":{}}', 't', null],
  ['{"t":[1]}', 't.length', null],
  ['{"t":12}', 't[0]', null],
  ['{"t":"12"}', 't[0]', null],
  ['{}', 'toString.name', null],
  ['{"t":1', 't', null],
])('%s at %s is %s', (text, jsonPath, value) =>
  expect(decode(Buffer.from(text), { decoder: 'json', jsonPath })).toBe(value),
);

test('no payload crashes a decoder, and a number has no exponent, trailing zero or negative zero', () => {
  const texts = string({ unit: constantFrom(...'0159.,-+e "t:{}[]') }).map((text) => Buffer.from(text));
  assert(
    property(oneof(uint8Array(), texts), constantFrom(...DECODERS), nat(3), (bytes, decoder, byteOffset) => {
      const value = decode(bytes, { decoder, byteOffset, jsonPath: '$', scale: '-0.10' });
      expect(value ?? '1').toMatch(/^(?!-0$)-?(0|[1-9]\d*)(\.\d*[1-9])?$/);
    }),
    { numRuns: 10_000 },
  );
});

test('a float32 is the shortest decimal that gives it back, and scaling is exact', () => {
  assert(
    property(float({ noNaN: true, noDefaultInfinity: true }), integer({ min: -32768, max: 32767 }), (number, raw) => {
      const value = decode(new Uint8Array(Float32Array.of(number).buffer), { decoder: 'float32LE' });
      expect(Math.fround(Number(value))).toBe(number + 0);
      const digits = value.replace(/\D/g, '').replace(/^0+|0+$/g, '').length;
      if (digits > 1) expect(Math.fround(Number(number.toPrecision(digits - 1)))).not.toBe(number);
      expect(decode(new Uint8Array(Int16Array.of(raw).buffer), { decoder: 'int16LE', scale: 0.1 })).toBe(
        String(raw / 10),
      );
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['decimal', ' +23.50', '23.5'],
  ['decimal', '23.50', '23.50'],
  ['decimal', '0.00', '0.00'],
  ['decimal', '-0.00', '0'],
  ['integer', '12.0', 12],
  ['text', ' 23.50', ' 23.50'],
  ['integer', '12.5', /not a whole number/],
  ['integer', '9007199254740993', /within/],
  ['decimal', '23 C', /not a number/],
])('a %s column takes "%s" as %s', (type, text, expected) => {
  const cell = () => readingCell({}, { ...newReading(), decoder: 'utf8' }, { type }, { bytes: Buffer.from(text) });
  if (expected instanceof RegExp) expect(cell).toThrow(expected);
  else expect(cell().value).toBe(expected);
});

test.each([
  ['2A6E', '3409', '23.56'],
  ['2A6E', '0080', null],
  ['0x2a6f', '1815', '54'],
  ['2A6F', 'ffff', null],
  ['{00002A6D-0000-1000-8000-00805F9B34FB}', '02760f00', '101325'],
  ['2A19', '57', '87'],
])('the standard characteristic %s reads %s as %s by default', (uuid, digits, value) => {
  expect(decode(hex(digits), newReading(parseUuid(uuid)))).toBe(value);
});

test('a typed mapping is read as people write it, or refused field by field', () => {
  const columns = [column('value', 'decimal'), column('when', 'datetime')];
  const mapping = mappingFor('t');
  const typed = typeMapping(mapping, columns, ',');
  const parse = (reading, rest) =>
    parseMapping({ ...typed, readings: [{ ...typed.readings[0], ...reading }], ...rest }, columns, ',');
  expect(parse({ noReading: '0x00 0x80' }).value).toEqual(mapping);
  expect(parse({}, { wakeHex: 'A0:1F' }).value.wake).toEqual({
    hex: 'a01f',
    characteristicUuid: mapping.characteristicUuid,
  });
  expect(parse({ columnId: 'when' })).toEqual({ errors: { '0.columnId': expect.stringContaining('doesn’t fit') } });
  expect(parse({}, { readings: [...typed.readings, ...typed.readings] }).errors['1.columnId']).toMatch('already fills');
  const { errors } = parse(
    { noReading: '80', scale: '0', byteOffset: '-1' },
    { mode: 'poll', pollSec: '0', wakeHex: 'abc' },
  );
  expect(Object.keys(errors).sort()).toEqual(['0.byteOffset', '0.noReading', '0.scale', 'pollSec', 'wakeHex']);
});
