import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Files } from '@/device/files';
import { openFile } from '@/scripts/verify/disk';

/** A real folder as the document directory. A picked file's address is its path. */
export function folderFiles(root: string): Files {
  const at = (path: string): string => join(root, path);
  return {
    open: async (path) => (existsSync(at(path)) ? openFile(at(path)) : null),
    async create(path) {
      await mkdir(dirname(at(path)), { recursive: true });
      const handle = await open(at(path), 'w');
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    publish: (path, finalPath) => rename(at(path), at(finalPath)),
    remove: (path) => rm(at(path), { recursive: true, force: true }),
    list: async (folder) => (existsSync(at(folder)) ? readdir(at(folder)) : []),
    uriOf: async (path) => at(path),
    freeBytes: async () => Infinity,
    openPicked: openFile,
    discardPicked: (uri) => rm(uri, { force: true }),
  };
}
