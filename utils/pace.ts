import { stopIfCancelled } from '@/utils/errors';

const TURN_MS = 30;

/** Long loops await the returned function, which lets the screen draw now and then and stops cancelled work. */
export function pacer(signal?: AbortSignal): () => Promise<void> {
  let turnStarted = performance.now();
  return async () => {
    if (performance.now() - turnStarted > TURN_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      turnStarted = performance.now();
    }
    stopIfCancelled(signal);
  };
}
