import { Refusal } from '@/utils/errors';
import { fold, lengthOf } from '@/utils/text';

export function tidyName(typed: string): string {
  return typed
    .toWellFormed()
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function sameName(a: string, b: string): boolean {
  return fold(tidyName(a)) === fold(tidyName(b));
}

export function nameProblem(typed: string, limit: number, taken: string[] = []): string | undefined {
  const name = tidyName(typed);
  if (name === '') return 'Enter a name.';
  if (lengthOf(name) > limit) return `A name can have at most ${limit} characters. This one has ${lengthOf(name)}.`;
  if (taken.some((other) => sameName(other, name))) return `The name “${name}” is already in use.`;
  return undefined;
}

/** The name as it is stored. Throws a Refusal when it breaks a rule. */
export function acceptName(typed: string, limit: number, taken: string[] = []): string {
  const problem = nameProblem(typed, limit, taken);
  if (problem) throw new Refusal(problem);
  return tidyName(typed);
}
