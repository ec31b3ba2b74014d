import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { Unreadable } from '@/export/format';
import { readSmallText, trustedFingerprint } from '@/export/trust';
import { openFile } from '@/scripts/verify/disk';
import { closing } from '@/utils/bytes';

/** npm runs a script in the project's folder, but the user means the one that they typed the command in. */
export function userPath(typed: string): string {
  return resolve(process.env.INIT_CWD ?? '.', typed);
}

export async function readText(typedPath: string): Promise<string> {
  return closing(await openFile(userPath(typedPath)), readSmallText);
}

export async function readKey(typed: string): Promise<string> {
  const fingerprint =
    trustedFingerprint(typed) ??
    (typed && existsSync(userPath(typed)) ? trustedFingerprint(await readText(typed)) : null);
  if (!fingerprint) throw new Unreadable(`“${typed}” is neither a fingerprint of 32 hex digits nor a public key file.`);
  return fingerprint;
}

/** A fingerprint pasted without quotes reaches us as eight arguments. */
export function joinFingerprints(words: string[]): string[] {
  const joined: string[] = [];
  for (let at = 0; at < words.length; at += 1) {
    const groups = words.slice(at, at + 8).join(' ');
    const isSplit = words[at - 1] === '--key' && /^([0-9a-f]{4} ){7}[0-9a-f]{4}$/i.test(groups);
    joined.push(isSplit ? groups : (words[at] as string));
    if (isSplit) at += 7;
  }
  return joined;
}
