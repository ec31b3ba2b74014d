// JSON from a stranger: bounded in size, depth and count before it is parsed, and with no key given twice.

import { Unreadable } from '@/export/format';
import type { Member } from '@/export/member';
import { MIB } from '@/types/limits';
import { parseJson } from '@/utils/json';
import { pacer } from '@/utils/pace';

const MOST_BYTES = 64 * MIB;
const DEEPEST = 64;
// Twice what 64 MiB of the densest records hold. As many empty lists would take gigabytes.
const MOST_VALUES = 4_000_000;

export async function readJson(member: Member, name: string, signal?: AbortSignal): Promise<unknown> {
  if (member.size > MOST_BYTES) throw new Unreadable(`${name} is over the limit of 64 MiB for a JSON file.`);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pace = pacer(signal);
  let text = '';

  function decode(chunk?: Uint8Array): void {
    try {
      text += decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new Unreadable(
        `${name} is not UTF-8 text. It is not an export, or an editor saved it in another encoding.`,
      );
    }
  }

  // In chunks, since a phone decodes in JavaScript and would freeze on a whole page.
  await member.read((chunk) => {
    decode(chunk);
    return pace();
  });
  decode();
  return parseStrictly(text, name);
}

export function parseStrictly(text: string, name: string): unknown {
  const strings = survey(text, name);
  const value = parseJson(text);
  if (value === undefined) throw new Unreadable(`${name} is not complete JSON. It is cut short, or not an export.`);
  if (countStrings(value) !== strings) {
    throw new Unreadable(`${name} gives a key twice in one object, so different programs would read it differently.`);
  }
  return value;
}

/** Counts the strings in JSON text, keys included, and refuses text that is too deep or too dense. */
function survey(text: string, name: string): number {
  let strings = 0;
  let values = 0;
  let depth = 0;
  for (let at = 0; at < text.length; at += 1) {
    const character = text[at];
    if (character === '"') {
      strings += 1;
      at = closingQuote(text, at);
    } else if (character === ']' || character === '}') {
      depth -= 1;
    } else if (character === '[' || character === '{' || character === ',') {
      values += 1;
      depth += character === ',' ? 0 : 1;
      if (depth > DEEPEST) throw new Unreadable(`${name} is nested more than ${DEEPEST} levels deep.`);
      if (values > MOST_VALUES) throw new Unreadable(`${name} holds more values than any export does.`);
    }
  }
  return strings;
}

function closingQuote(text: string, opening: number): number {
  for (let at = text.indexOf('"', opening + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text[at - 1 - backslashes] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return at;
  }
  return text.length;
}

function countStrings(value: unknown): number {
  if (typeof value === 'string') return 1;
  if (typeof value !== 'object' || value === null) return 0;
  let count = 0;
  if (Array.isArray(value)) for (const item of value) count += countStrings(item);
  else for (const key in value) count += 1 + countStrings(value[key as keyof object]);
  return count;
}
