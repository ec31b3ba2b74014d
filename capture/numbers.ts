import { Refusal } from '@/utils/errors';

export type DecimalMark = '.' | ',';

// Arabic, Persian, Devanagari, Bengali and Thai keypads each have ten digits in a row, from these zeros.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

/** Typed text with its digits, signs and spaces in their ASCII forms. ² and ½ stay, since they are not 2 and 1/2. */
export function plainDigits(typed: string): string {
  return typed
    .replace(/\P{No}+/gu, (run) => run.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ' ')
    .replace(/\p{Nd}/gu, (digit) => {
      const code = digit.charCodeAt(0);
      const zero = ZEROS.find((first) => code >= first && code < first + 10);
      return zero ? String(code - zero) : digit;
    })
    .trim();
}

// A whole part, plain or grouped in thousands (or lakhs), then a fraction after some other mark.
const PLAIN = /^(\d*)()(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '’.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** The exact decimal that was typed, as `-?digits[.digits]`. Trailing zeros stay. Throws a Refusal. */
export function parseDecimal(typed: string, mark: DecimalMark): string {
  const [, sign, body = ''] = /^([+-]?)\s*([^]*)$/.exec(plainDigits(typed)) ?? [];
  const [, before, loneMark, after] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(body) ?? [];
  if (loneMark && loneMark !== mark) {
    throw new Refusal(`${body} is ambiguous. Type ${before}${after} or ${before}${mark}${after}.`);
  }
  const [, grouped = '', , fraction = ''] = PLAIN.exec(body) ?? GROUPED.exec(body) ?? [];
  if (grouped + fraction === '') throw new Refusal(`Enter a number, such as 12${mark}5 or -3.`);
  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const digits = fraction ? `${whole}.${fraction}` : whole;
  return sign === '-' && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

export function parseInteger(typed: string, mark: DecimalMark): number {
  if (/[^\d\s'’.,+-]/.test(plainDigits(typed))) throw new Refusal('Enter a whole number, such as 12 or -3.');
  const [whole, fraction = ''] = parseDecimal(typed, mark).split('.');
  if (fraction === '000') throw new Refusal(`${typed.trim()} is ambiguous. Type ${whole} or ${whole}000.`);
  if (/[1-9]/.test(fraction)) throw new Refusal('Enter a whole number, with no fraction.');
  return Number(whole);
}
