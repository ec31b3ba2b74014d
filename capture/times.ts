import { isExists } from 'date-fns/isExists';
import { plainDigits } from '@/capture/numbers';
import { Refusal } from '@/utils/errors';

const DATE = /^(\d{1,4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,4})(?:(?:T|[.,]?\s+)(.+))?$/i;
const CLOCK =
  /^(\d{1,2})(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|[+-]\d\d:?\d\d)?$/i;
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

type Day = [year: number, monthIndex: number, day: number];

function splitDate(typed: string, example: string): { day: Day; clock: string | undefined } {
  const [, first = '', second = '', third = '', clock] = DATE.exec(plainDigits(typed)) ?? [];
  const [a, b, c] = [Number(first), Number(second), Number(third)];
  let day: Day;
  if (first.length === 4) day = [a, b - 1, c];
  else if (third.length !== 4) throw new Refusal(`Enter it like this: ${example}.`);
  else if (a > 12 || a === b) day = [c, b - 1, a];
  else if (b > 12) day = [c, a - 1, b];
  else throw new Refusal(`Day and month are ambiguous here. Put the year first: ${example}.`);
  if (!isExists(...day)) throw new Refusal('There is no such day.');
  return { day, clock };
}

/** The first and last moment of a typed day in the phone's zone. Throws a Refusal. */
export function parseLocalDay(typed: string): { start: string; end: string } {
  const {
    day: [year, month, day],
    clock,
  } = splitDate(typed, '2027-03-25');
  if (clock) throw new Refusal('Enter a day, without a time.');
  const nextDay = new Date(year, month, day + 1);
  return { start: new Date(year, month, day).toISOString(), end: new Date(nextDay.getTime() - 1).toISOString() };
}

/** A time typed in the phone's zone, or with an offset of its own, as UTC. Throws a Refusal. */
export function parseLocalTime(typed: string): string {
  const { day, clock = '0:00' } = splitDate(typed, '2027-03-25 14:30');
  const [, hours, minutes = '0', seconds = '0', fraction = '', half, zone] = CLOCK.exec(clock) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) {
    throw new Refusal('There is no such time of day. Enter it like this: 14:30.');
  }
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const onTheClock = Date.UTC(
    ...day,
    hour,
    Number(minutes),
    Number(seconds),
    Number(fraction.padEnd(3, '0').slice(0, 3)),
  );
  return new Date(onTheClock - (zone ? offsetOf(zone) : localOffset(onTheClock)) * MINUTE).toISOString();
}

function offsetOf(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

// When the clocks change, one hour of local time never happens and another happens twice.
function localOffset(onTheClock: number): number {
  const offsetAt = (time: number): number => -new Date(time).getTimezoneOffset();
  const nearby = new Set([offsetAt(onTheClock - DAY), offsetAt(onTheClock + DAY)]);
  const [first, second] = [...nearby].filter((offset) => offsetAt(onTheClock - offset * MINUTE) === offset);
  if (first === undefined) throw new Refusal('The clocks went forward over this time, so it never happened here.');
  if (second === undefined) return first;
  throw new Refusal(
    `The clocks went back, so this time happened twice. Add ${offsetText(first)} for the first or ${offsetText(second)} for the second.`,
  );
}

function offsetText(offset: number): string {
  return (offset < 0 ? '-' : '+') + new Date(Math.abs(offset) * MINUTE).toISOString().slice(11, 16);
}
