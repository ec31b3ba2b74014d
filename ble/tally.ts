import type { Moment } from '@/ble/packet';
import type { IngestionMemory } from '@/types/mapping';

const RECENT_POINTS = 120;
const LOG_LINES = 20;

export interface Point {
  tick: number;
  /** The exact decimal, as it was signed. */
  value: string;
  afterGap: boolean;
}

export interface LogLine {
  at: string;
  message: string;
  times: number;
}

/** All that the monitor shows of one mapping. But for what is remembered, it counts from the app's launch. */
export interface Tally extends IngestionMemory {
  /** Whether it is reading, or will by itself: while it waits to reconnect, or for the app to come back. */
  isActive: boolean;
  /** Readings that gave no value. */
  skipped: number;
  /** Packets that came sooner than the minimum interval. */
  thinned: number;
  /** Good readings that could not be saved. */
  dropped: number;
  retryTick: number | null;
  /** When the sensor connected or last sent anything. */
  heard: Moment | null;
  last: (Moment & { values: { name: string; text: string }[] }) | null;
  /** The first reading of each recent record. */
  recent: Point[];
  log: LogLine[];
}

export function newTally(memory?: IngestionMemory): Tally {
  const wasActive = memory !== undefined && memory.state !== 'idle' && memory.state !== 'error';
  return {
    state: wasActive ? 'paused' : (memory?.state ?? 'idle'),
    insertCount: Number(memory?.insertCount) || 0,
    lastError: memory?.lastError ?? null,
    isActive: false,
    skipped: 0,
    thinned: 0,
    dropped: 0,
    retryTick: null,
    heard: null,
    last: null,
    recent: [],
    log: [],
  };
}

export function logError(tally: Tally, at: string, message: string): void {
  const times = (tally.log.find((line) => line.message === message)?.times ?? 0) + 1;
  tally.log = [{ at, message, times }, ...tally.log.filter((line) => line.message !== message)].slice(0, LOG_LINES);
  tally.lastError = message;
}

export function addPoint(tally: Tally, point: Point): void {
  tally.recent = [...tally.recent.slice(1 - RECENT_POINTS), point];
}
