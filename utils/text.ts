/**
 * Text with its letter case and Unicode form taken out, for comparing and searching. Upper case joins
 * ß with ss and ς with σ. The Turkish İ joins the other i's, and quotes that a keyboard curled are straight again.
 */
export function fold(text: string): string {
  const caseless = text.normalize('NFKC').toLowerCase().toUpperCase().normalize('NFC').replaceAll('İ', 'I');
  return caseless.replace(/[‘’]/g, "'").replace(/[“”„]/g, '"');
}

/** The length in characters, where an emoji counts once. */
export function lengthOf(text: string): number {
  return [...text].length;
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function plural(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function inGroups(text: string, size: number): string {
  return text.match(new RegExp(`.{1,${size}}`, 'g'))?.join(' ') ?? '';
}

/** One line of outside text that can't steer a terminal or reorder the words around it. */
export function printable(text: string): string {
  return text.replace(/[\p{Cc}\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/gu, '\ufffd');
}

/** The text of UTF-8 bytes, less a byte-order mark, or null when they are not UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function localDecimalMark(): '.' | ',' {
  return (1.5).toLocaleString().includes(',') ? ',' : '.';
}
