/** How long work reports its progress and is cancelled. */
export interface Work {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}
