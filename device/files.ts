export interface ByteSource {
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. It may put them in `room`, which is large enough. */
  read(offset: number, length: number, room?: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's document directory. Paths are relative to it. */
export interface Files {
  /** Null when there is no such file. */
  open(path: string): Promise<ByteSource | null>;
  /** Starts an empty file, and the folders above it. */
  create(path: string): Promise<ByteSink>;
  /** Gives a finished file its name in the same folder. Both then outlive a power cut. */
  publish(path: string, finalPath: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  list(folder: string): Promise<string[]>;
  /** An address that players, image views and the share sheet can open. */
  uriOf(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  /** Opens the temporary copy that a picker or the recorder made. */
  openPicked(uri: string): Promise<ByteSource>;
  discardPicked(uri: string): Promise<void>;
}
