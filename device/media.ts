import type { Access } from '@/device/access';

/** A temporary copy, for `Files.openPicked`. */
export interface PickedFile {
  uri: string;
  mime?: string;
  name?: string;
}

/** Each gives null when the user backs out. */
export interface Pickers {
  takePhoto(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
  /** The photo that arrived after Android ended the app behind the camera or gallery. */
  recoverPhoto(): Promise<PickedFile | null>;
  pickFile(mime: string): Promise<PickedFile | null>;
}

export interface Recorder {
  start(): Promise<void>;
  stop(): Promise<PickedFile>;
}

export interface Player {
  isPlaying: boolean;
  play(): Promise<void>;
  pause(): void;
}

export interface Sound {
  access: Access;
  useRecorder(): Recorder;
  usePlayer(uri: string): Player;
}
