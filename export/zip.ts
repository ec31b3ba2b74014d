import { configure, type FileEntry, Reader, ZipReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { ByteSink, ByteSource } from '@/device/files';
import { Unreadable } from '@/export/format';
import type { Member, Part } from '@/export/member';
import { Cancelled, messageOf } from '@/utils/errors';

// Hermes has neither workers nor compression streams.
configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: 256 * 1024 });

const MOST_MEMBERS = 500_000;

class SourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.source.read(offset, Math.max(0, Math.min(length, this.size - offset)));
  }
}

/** Reads strictly: an archive that another tool could unpack differently is refused. */
export async function zipMembers(source: ByteSource): Promise<Member[]> {
  const reader = new ZipReader(new SourceReader(source), {
    strictness: 'strict',
    // Paths are judged in one place, for folders too.
    filenameValidation: 'tolerant',
    checkOverlappingEntry: true,
    // Hashes and signatures find a changed byte, and can say which record it is in.
    checkCrc32: false,
  });
  const members: Member[] = [];
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      if (!entry.directory) members.push(memberOf(entry));
      if (members.length > MOST_MEMBERS) throw new Unreadable('The ZIP file holds more than 500,000 files.');
    }
  } catch (error) {
    refuse(error);
  }
  return members;
}

function memberOf(entry: FileEntry): Member {
  return {
    path: entry.filename,
    size: entry.uncompressedSize,
    async read(onChunk) {
      await entry.getData(new WritableStream({ write: onChunk })).catch(refuse);
    },
  };
}

function refuse(error: unknown): never {
  if (error instanceof Cancelled || error instanceof Unreadable) throw error;
  throw new Unreadable(`The ZIP file is damaged, cut short or locked (${messageOf(error)}).`);
}

export async function writeZip(parts: AsyncIterable<Part>, sink: ByteSink): Promise<void> {
  const writer = new ZipWriter(new WritableStream({ write: (chunk: Uint8Array) => sink.write(chunk) }), { level: 0 });
  for await (const { path, size, chunks } of parts) {
    const iterator = (async function* () {
      yield* chunks;
    })();
    const readable = new ReadableStream<Uint8Array>({
      async pull(controller) {
        const next = await iterator.next();
        // A copy, since the stream reads ahead.
        if (next.done) controller.close();
        else controller.enqueue(next.value.slice());
      },
    });
    // With a known size the entry needs no ZIP64, which some older tools lack.
    await writer.add(path, size === undefined ? { readable } : Object.assign({ readable }, { size }));
  }
  await writer.close();
}
