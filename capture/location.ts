import type { Fix, Locator } from '@/device/location';
import type { Cell } from '@/types/value';
import { messageOf } from '@/utils/errors';
import { nowIso } from '@/utils/time';

export const FIX_DEADLINE_MS = 15_000;
const GOOD_ENOUGH_M = 10;

export interface FixSearch {
  best: Fix | null;
  phase: 'searching' | 'found' | 'timeout' | 'failed';
  problem?: string;
}

/** Looks for a fresh fix and keeps the best, until one is good enough or time is up. Gives the way to cancel. */
export function searchForFix(locator: Locator, onChange: (search: FixSearch) => void): () => void {
  const startedAt = Date.now();
  let best: Fix | null = null;
  let isOver = false;

  const deadline = setTimeout(() => finish('timeout'), FIX_DEADLINE_MS);
  const unwatch = locator.watch(
    (fix) => {
      if (isOver || fix.timestamp < startedAt) return;
      if (best && radiusOf(fix) > radiusOf(best)) return;
      best = fix;
      // A mock fix waits for the user, who must first be told what it is.
      if (radiusOf(fix) <= GOOD_ENOUGH_M && !fix.mocked) finish('found');
      else onChange({ best, phase: 'searching' });
    },
    (error) => finish('failed', messageOf(error)),
  );

  function stop(): void {
    isOver = true;
    clearTimeout(deadline);
    unwatch();
  }

  function finish(phase: FixSearch['phase'], problem?: string): void {
    if (isOver) return;
    stop();
    onChange({ best, phase, problem });
  }

  return stop;
}

function radiusOf(fix: Fix): number {
  return fix.accuracyM ?? Infinity;
}

export function fixCell({ lat, lon, accuracyM, timestamp, mocked }: Fix): Cell {
  return {
    value: { lat, lon, accuracyM, takenAt: new Date(timestamp).toISOString() },
    origin: { via: mocked ? 'mock-gps' : 'gps', at: nowIso() },
  };
}

export function accuracyText(accuracyM: number | null): string {
  return accuracyM === null ? 'accuracy unknown' : `within ${Math.ceil(accuracyM)} m`;
}
