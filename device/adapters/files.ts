import type * as FileSystem from 'expo-file-system';
import type { ByteSource, Files } from '@/device/files';

type Library = Pick<typeof FileSystem, 'File' | 'Directory' | 'Paths' | 'FileMode'>;

/** The local module in `modules/storage`, for what expo-file-system can't do. */
export interface StorageModule {
  /** iOS only. It creates each folder in the document directory. */
  excludeFromBackups?(folders: string[]): Promise<void>;
  flush(uri: string): Promise<void>;
}

export function documentFiles({ File, Directory, Paths, FileMode }: Library, storage: StorageModule): Files {
  const fileAt = (path: string): FileSystem.File => new File(Paths.document, path);

  function read(file: FileSystem.File): ByteSource {
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  }

  return {
    async open(path) {
      const file = fileAt(path);
      return file.exists ? read(file) : null;
    },
    async create(path) {
      const file = fileAt(path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.Append);
      return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },
    async publish(path, finalPath) {
      const target = fileAt(finalPath);
      await storage.flush(fileAt(path).uri);
      await fileAt(path).move(target, { overwrite: true });
      await storage.flush(target.parentDirectory.uri);
    },
    async remove(path) {
      const { exists, isDirectory } = Paths.info(fileAt(path).uri);
      if (exists) (isDirectory ? new Directory(Paths.document, path) : fileAt(path)).delete();
    },
    async list(folder) {
      const directory = new Directory(Paths.document, folder);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    uriOf: async (path) => fileAt(path).uri,
    freeBytes: async () => Paths.availableDiskSpace,
    openPicked: async (uri) => read(new File(uri)),
    async discardPicked(uri) {
      // Only a copy in the cache is ours to delete.
      const file = new File(uri);
      if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },
  };
}
