// Sensors that send text. Each function throws a Refusal rather than guess.

import { Big } from 'big.js';
import { escapePath, parsePath } from 'dot-prop';
import { Refusal } from '@/utils/errors';
import { parseJson } from '@/utils/json';
import { decodeUtf8 } from '@/utils/text';

// Scales pad between the sign and the digits.
const NUMBER = /(?:([+\u2212-]) *)?((?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?)/i;
const LARGEST_EXPONENT = 400;

export function textOf(bytes: Uint8Array): string {
  const end = bytes.findLastIndex((byte) => byte !== 0x00 && byte !== 0x0a && byte !== 0x0d) + 1;
  const text = decodeUtf8(bytes.subarray(0, end));
  if (text === null) throw new Refusal('The packet is not UTF-8 text.');
  if (text === '') throw new Refusal('The packet holds no text.');
  return text;
}

function toNumber([, sign = '+', digits = '']: RegExpExecArray): Big {
  const number = new Big(digits);
  if (Math.abs(number.e) > LARGEST_EXPONENT) throw new Refusal('The number is out of range.');
  return sign === '+' ? number : number.neg();
}

/** The number that is all of the text. */
export function onlyNumber(text: string): Big {
  const match = NUMBER.exec(text);
  if (match?.[0] !== text.trim()) throw new Refusal('The text is not a number.');
  return toNumber(match);
}

export function firstNumber(text: string): Big {
  const match = NUMBER.exec(text);
  if (!match) throw new Refusal('The text holds no number.');
  // In "23.5,41" the comma parts two values. In "23,5" and "1.234,5" it may be a decimal mark.
  const from = text.slice(match.index + match[0].length - (match[2] ?? '').length);
  if (/^(\d+|[1-9]\d{0,2}\.\d{3}(?!,\d+\.)),\d|^\d*\.\d+\.\d/.test(from)) {
    throw new Refusal('A comma or a second point between digits is ambiguous.');
  }
  return toNumber(match);
}

export function jsonValue(text: string, jsonPath: string): Big | string {
  const root = parseJson(text);
  if (root === undefined) throw new Refusal('The packet is not JSON.');
  const value = lookUp(root, jsonPath);
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  // JSON.parse rounds long numbers, so the digits are taken from a copy in which numbers are strings.
  const quoted = text.replace(/"(?:[^"\\]|\\.)*"|(-?\d[\d.e+-]*)/gi, (token, digits) =>
    digits ? `"${token}"` : token,
  );
  const digits = lookUp(parseJson(quoted), jsonPath);
  if (typeof digits !== 'string') throw new Refusal(`The packet has no value at ${jsonPath}.`);
  return onlyNumber(digits);
}

/** The keys that a path walks through. */
export function stepsOfPath(jsonPath: string): (string | number)[] {
  const path = jsonPath
    .trim()
    .replace(/^\$(?=$|[.[])/, '')
    .replace(/\[(['"])(.*?)\1\]/g, (_whole, _quote, key: string) => `.${escapePath(key)}`);
  try {
    const [root, ...steps] = parsePath(/^($|[.[])/.test(path) ? `root${path}` : `root.${path}`);
    if (root) return steps;
  } catch {
    // The library's messages are for programmers.
  }
  throw new Refusal('Write the path like temp or $.s[0].t.');
}

// Not the library's own getter, which would also step into strings and inherited properties.
function lookUp(root: unknown, jsonPath: string): unknown {
  return stepsOfPath(jsonPath).reduce(
    (part, step) => (part instanceof Object && Object.hasOwn(part, step) ? part[step as keyof object] : undefined),
    root,
  );
}
