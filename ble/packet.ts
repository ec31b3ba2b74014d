import type { Mapping } from '@/types/mapping';
import { nowIso } from '@/utils/time';

/** A moment on both clocks: `at` is what gets signed, and `tick` can't be set by the user. */
export interface Moment {
  at: string;
  tick: number;
}

export interface Packet extends Moment {
  bytes: Uint8Array;
}

const FRESH_MS = 10_000;

export function thisMoment(): Moment {
  return { at: nowIso(), tick: performance.now() };
}

/** The monotonic clock stands still while a phone sleeps and the other can be set back, so the larger age counts. */
export function ageOf({ at, tick }: Moment): number {
  return Math.max(performance.now() - tick, Date.now() - Date.parse(at));
}

/** How long a sensor may be quiet before its last reading counts as old. */
export function freshFor({ mode, pollSec }: Pick<Mapping, 'mode' | 'pollSec'>): number {
  return mode === 'poll' ? Math.max(FRESH_MS, 2000 * pollSec) : FRESH_MS;
}
