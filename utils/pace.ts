import { stopIfCancelled } from '@/utils/errors';

const TURN_MS = 30;

export function sleep(ms: number): Promise<undefined> {
  return new Promise((resolve) => setTimeout(() => resolve(undefined), ms));
}

/** Long loops await the returned function, which lets the screen draw now and then and stops cancelled work. */
export function pacer(signal?: AbortSignal): () => Promise<void> {
  let turnStarted = performance.now();
  return async () => {
    if (performance.now() - turnStarted > TURN_MS) {
      await sleep(0);
      turnStarted = performance.now();
    }
    stopIfCancelled(signal);
  };
}

/** Sizes each batch to take about one turn, however fast the phone and however large the records. */
export class BatchSizer {
  private size = 16;
  private begunAt = 0;

  begin(): number {
    this.begunAt = performance.now();
    return this.size;
  }

  finish(): void {
    const growth = Math.min(2, TURN_MS / (performance.now() - this.begunAt));
    this.size = Math.min(256, Math.max(16, Math.round(this.size * growth)));
  }
}
