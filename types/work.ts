/** How long work reports its progress and is cancelled. */
export interface Work {
  signal?: AbortSignal;
  /** Awaited between batches, by work that nobody is waiting for. */
  giveWay?: () => Promise<void>;
  onProgress?: (done: number, total: number) => void;
}
