import type { ByteSource, Files } from '@/device/files';

function blobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}

async function folderAt(steps: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const step of ['documents', ...steps]) folder = await folder.getDirectoryHandle(step, { create });
  return folder;
}

function split(path: string): [steps: string[], name: string] {
  const steps = path.split('/');
  return [steps.slice(0, -1), steps.at(-1) as string];
}

async function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [steps, name] = split(path);
  return (await folderAt(steps, create)).getFileHandle(name, { create });
}

function ifMissing<Fallback>(fallback: Fallback): (error: Error) => Fallback {
  return (error) => {
    if (error.name !== 'NotFoundError') throw error;
    return fallback;
  };
}

/** The browser's private file system as the document directory. It outlives a reload. */
export const browserFiles: Files = {
  open: (path) => fileAt(path).then(async (handle) => blobSource(await handle.getFile()), ifMissing(null)),
  async create(path) {
    const stream = await (await fileAt(path, true)).createWritable();
    return { write: (bytes) => stream.write(bytes as BufferSource), close: () => stream.close() };
  },
  async publish(path, finalPath) {
    const handle = (await fileAt(path)) as FileSystemFileHandle & { move(name: string): Promise<void> };
    await handle.move(split(finalPath)[1]);
  },
  remove(path) {
    const [steps, name] = split(path);
    return folderAt(steps)
      .then((folder) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined));
  },
  list: (path) => folderAt(path.split('/')).then((folder) => Array.fromAsync(folder.keys()), ifMissing([])),
  uriOf: async (path) => URL.createObjectURL(await (await fileAt(path)).getFile()),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // The pickers give `blob:` addresses, which only fetch can open.
  openPicked: async (uri) => blobSource(await (await fetch(uri)).blob()),
  discardPicked: async (uri) => URL.revokeObjectURL(uri),
};
