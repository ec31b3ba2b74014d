import { assert, constantFrom, date, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { entryText, resolveEntry } from '@/capture/entries';
import { fromPreset, toPreset } from '@/capture/presets';
import { parseLocalDay } from '@/capture/times';
import { COLUMN_TYPES } from '@/types/column';
import { collectRefusal } from '@/utils/errors';
import { valueProblem } from '@/utils/values';
import { column } from './support/world';

const read = (type, typed, mark = '.') => resolveEntry(column('x', type), { typed }, mark)?.value;

test.each([
  ['decimal', '1.50', '1.50'],
  ['decimal', '1,5', '1.5'],
  ['decimal', '0,125', '0.125'],
  ['decimal', '1.234', '1.234'],
  ['decimal', '1,234', '1.234', ','],
  ['decimal', '1.50', '1.50', ','],
  ['decimal', ' − 3,20 ', '-3.20'],
  ['decimal', '+.5', '0.5'],
  ['decimal', '007.', '7'],
  ['decimal', '-0.00', '0.00'],
  ['decimal', '1,234.5', '1234.5'],
  ['decimal', '1.234,5', '1234.5'],
  ['decimal', '1\u202f234,5', '1234.5'],
  ['decimal', '12,34,567.8', '1234567.8'],
  ['decimal', '１２．５', '12.5'],
  ['decimal', '١٢٫٥', '12.5'],
  ['decimal', '0.10000000000000000001', '0.10000000000000000001'],
  ['integer', '0', 0],
  ['integer', '-0', 0],
  ['integer', '12.0', 12],
  ['integer', '1,000,000', 1_000_000],
  ['integer', '-9007199254740991', -9007199254740991],
  ['text', '  P 1 ', 'P 1'],
  ['text', '   ', undefined],
  ['barcode', '0096619663712', '0096619663712'],
  ['datetime', '2027-01-07 14:30', '2027-01-07T13:30:00.000Z'],
  ['datetime', '2027/7/1 2:30 pm', '2027-07-01T12:30:00.000Z'],
  ['datetime', '25.12.2027, 12.05 AM', '2027-12-24T23:05:00.000Z'],
  ['datetime', '2027-01-07T14:30:05.25Z', '2027-01-07T14:30:05.250Z'],
  ['datetime', '2027-10-31 02:30 +01:00', '2027-10-31T01:30:00.000Z'],
])('%s typed as "%s" is %s', (type, typed, value, mark = '.') => {
  expect(read(type, typed, mark)).toBe(value);
});

test.each([
  '-33.5, -70.25',
  '-33.5,-70.25',
  '-33,5 -70,25',
  '-33,5; −70,25',
  '(-33.5°, -70.25°)',
  '33.5 s 70.25 w',
  'S33.5 W70.25',
  `33°30'0"S 70°15′W`,
  'geo:-33.5,-70.25',
])('a location typed as %s is understood', (typed) => {
  expect(read('location', typed)).toMatchObject({ lat: -33.5, lon: -70.25, accuracyM: null });
});

test.each([
  ['decimal', '1,234', 'ambiguous'],
  ['decimal', '1.234', 'ambiguous', ','],
  ['decimal', '1 5', 'Enter a number'],
  ['decimal', '1.2.3', 'Enter a number'],
  ['decimal', '4 bar', 'Enter a number'],
  ['decimal', '10²', 'Enter a number'],
  ['decimal', '1½', 'Enter a number'],
  ['decimal', '-', 'Enter a number'],
  ['integer', '1.5', 'whole number'],
  ['integer', '1.000', 'ambiguous'],
  ['integer', '9007199254740992', 'within ±9,007,199,254,740,991'],
  ['datetime', '2027-02-30', 'no such day'],
  ['datetime', '01/02/2027 10:00', 'ambiguous'],
  ['datetime', '2027-01-07 24:10', 'no such time'],
  ['datetime', '2027-03-28 02:30', 'never happened'],
  ['datetime', '2027-10-31 02:30', 'Add +02:00 for the first or +01:00 for the second'],
  ['location', '90.1, 0', 'Latitude must be'],
  ['location', '0, -180.1', 'Longitude must be'],
  ['location', '51,5', 'latitude, then longitude'],
  ['location', `51° 30'`, 'latitude, then longitude'],
  ['location', '0.1 W, 51.5 N', 'latitude, then longitude'],
])('%s typed as "%s" is refused: %s', (type, typed, message, mark = '.') => {
  expect(() => read(type, typed, mark)).toThrow(message);
});

test('0 and false fill a required column', () => {
  for (const [type, value] of [
    ['integer', 0],
    ['boolean', false],
  ]) {
    expect(resolveEntry(column('x', type, { required: true }), { value }, '.')).toEqual({ value });
  }
});

test('whatever is typed gives a value that fits, or a message', () => {
  const typing = string({ unit: constantFrom(..."0123456789012.,- :/+°NSEW'eT") });
  assert(
    property(constantFrom(...COLUMN_TYPES), typing, constantFrom('.', ','), (type, typed, mark) => {
      const value = collectRefusal({}, 'x', () => read(type, typed, mark));
      if (value === undefined) return;
      expect(valueProblem(type, value)).toBeUndefined();
      if (type !== 'location') expect(read(type, entryText(type, { value }, mark), mark)).toBe(value);
    }),
    { numRuns: 5000 },
  );
});

test('a default means the same whatever the phone’s decimal mark and time zone', () => {
  const through = (type, entry, mark) => fromPreset(column('x', type), toPreset(column('x', type), entry, mark)).value;
  expect(through('decimal', { typed: '1,234' }, ',')).toBe('1.234');
  expect(through('boolean', { value: false }, '.')).toBe(false);
  expect(through('integer', { typed: '0' }, '.')).toBe(0);
  assert(
    property(date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true }), (time) => {
      expect(through('datetime', { value: time.toISOString() }, '.')).toBe(time.toISOString());
    }),
  );
});

test('a local day runs from its first millisecond to its last, when the clocks change too', () => {
  expect(parseLocalDay('2027-03-28')).toEqual({ start: '2027-03-27T23:00:00.000Z', end: '2027-03-28T21:59:59.999Z' });
});
