import type { Entries } from '@/types/value';

export interface AwaitedPhoto {
  columnId: string;
  via: 'camera' | 'gallery';
}

export interface Draft {
  entries: Entries;
  /** False while the draft holds only the sticky values of the record before. */
  touched: boolean;
  /** Set while the camera or gallery is in front, where Android may end the app. */
  awaiting?: AwaitedPhoto;
}

/** Which of a table's forms a draft belongs to. */
export type DraftSlot = 'new' | `amend:${number}` | `workflow:${string}`;
