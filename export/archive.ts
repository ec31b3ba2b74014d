import type { ByteSource } from '@/device/files';
import { BUNDLE_PATH, README_PATH, Unreadable } from '@/export/format';
import { type Member, readSource } from '@/export/member';
import { zipMembers } from '@/export/zip';
import { LIMITS } from '@/types/limits';
import { formatBytes } from '@/utils/bytes';

const LITTER = /(^|\/)(\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;

/** The files of a ZIP, or else the one file itself. Its first bytes decide, since names get changed on the way. */
export async function membersOf(source: ByteSource): Promise<Member[]> {
  const [first, second] = await source.read(0, Math.min(2, source.size));
  if (first === 0x50 && second === 0x4b) return zipMembers(source);
  return [{ path: BUNDLE_PATH, size: source.size, read: (onChunk) => readSource(source, onChunk) }];
}

/** A path as it is compared: Windows tools write backslashes, and macOS decomposes accents. */
function normalPath(path: string): string {
  const steps = path.normalize('NFC').split(/[/\\]/);
  if (steps[0] === '' || /^[a-z]:/i.test(path) || steps.includes('..')) {
    throw new Unreadable(`The path “${path}” leads out of the export.`);
  }
  return steps.filter((step) => step !== '' && step !== '.').join('/');
}

/** An export's files by their paths from the bundle, keeping count of those that a proof covers. */
export class Archive {
  readonly bundle: Member;
  private readonly root: string;
  private readonly members = new Map<string, Member>();
  private readonly media = new Map<string, Member[]>();
  private readonly covered = new Set<Member>();

  constructor(all: Member[]) {
    const caseless = new Set<string>();
    for (const member of all) {
      const path = normalPath(member.path);
      if (LITTER.test(path)) continue;
      const key = path.toLowerCase().toUpperCase();
      if (caseless.has(key)) throw new Unreadable(`Two files are named “${path}”, but for letter case or accents.`);
      caseless.add(key);
      this.members.set(path, member);
    }
    const [bundlePath, bundle] = this.findBundle();
    this.root = bundlePath.slice(0, bundlePath.lastIndexOf('/') + 1);
    this.bundle = bundle;
    this.covered.add(bundle);
    this.take(README_PATH);
    this.indexMedia();
  }

  /** The file at a path that a proof names. */
  take(path: string): Member | undefined {
    const member = this.members.get(this.root + normalPath(path));
    if (member) this.covered.add(member);
    return member;
  }

  /** Every file in `media/` that is named after this signed hash. */
  takeMedia(sha256: string): Member[] {
    const members = this.media.get(sha256) ?? [];
    for (const member of members) this.covered.add(member);
    return members;
  }

  uncovered(): string[] {
    return [...this.members].filter(([, member]) => !this.covered.has(member)).map(([path]) => path);
  }

  private findBundle(): [string, Member] {
    const entries = [...this.members];
    const named = entries.filter(([path]) => path.endsWith(`/${BUNDLE_PATH}`));
    // A JSON export keeps its own name when someone zips it.
    const candidates = named.length > 0 ? named : entries.filter(([path]) => /^([^/]+\/)?[^/]+\.json$/i.test(path));
    const found =
      entries.find(([path]) => path === BUNDLE_PATH) ?? (candidates.length === 1 ? candidates[0] : undefined);
    if (found) return found;
    throw new Unreadable(
      named.length > 1
        ? 'This holds several exports. Check them one at a time.'
        : `This is not a Sealbook export: it holds no ${BUNDLE_PATH}.`,
    );
  }

  private indexMedia(): void {
    for (const [path, member] of this.members) {
      if (!path.toLowerCase().startsWith(`${this.root.toLowerCase()}media/`)) continue;
      if (member.size > LIMITS.fileBytes) {
        throw new Unreadable(`“${path}” is over the limit of ${formatBytes(LIMITS.fileBytes)} for a file.`);
      }
      const sha256 = /\/([0-9a-f]{64})(\.[^/]*)?$/.exec(path.toLowerCase())?.[1];
      if (sha256) this.media.set(sha256, [...(this.media.get(sha256) ?? []), member]);
    }
  }
}
