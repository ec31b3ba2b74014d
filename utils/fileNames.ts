import { fold } from '@/utils/text';

// 48 characters of four bytes each leave room for a date and an ending within a file system's 255 bytes.
const STEM_LENGTH = 48;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)\s*(\.|$)/i;

/** Any name as the start of a file name that is safe on every system, and in a shell. */
export function safeStem(name: string): string {
  const plain = name.normalize('NFKC').replace(/[^\p{L}\p{M}\p{N} ._-]+/gu, '_');
  const stem =
    [...plain]
      .slice(0, STEM_LENGTH)
      .join('')
      .replace(/^[ ._-]+|[ ._]+$/g, '') || 'table';
  return WINDOWS_DEVICE.test(stem) ? `_${stem}` : stem;
}

/** Safe stems that differ from each other whatever the letter case. */
export function uniqueStems(names: string[]): string[] {
  const used = new Set<string>();
  return names.map(safeStem).map((stem) => {
    let unique = stem;
    for (let copy = 2; used.has(fold(unique)); copy += 1) unique = `${stem} ${copy}`;
    used.add(fold(unique));
    return unique;
  });
}

export const UNKNOWN_MIME = 'application/octet-stream';

const ENDINGS = new Map([
  ['image/jpeg', 'jpg'],
  ['audio/mp4', 'm4a'],
  ['audio/mpeg', 'mp3'],
]);

/** The ending that players and viewers need on a stored file. */
export function extensionFor(mime: string, name = ''): string {
  const ending = ENDINGS.get(mime) ?? /\.([a-z0-9]{1,8})$/i.exec(name)?.[1] ?? /\/([a-z0-9]{1,8})$/i.exec(mime)?.[1];
  return ending?.toLowerCase() ?? 'bin';
}
