import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useDevice } from '@/contexts/device';
import type { Work } from '@/types/work';
import { Observable } from '@/utils/observable';

/** Whole percents, held outside the screen's state so that only the bar is drawn again. */
export class Progress extends Observable<{ percent: number }> {
  readonly report = (done: number, total: number): void => {
    const percent = total > 0 ? Math.min(100, Math.floor((100 * done) / total)) : 0;
    if (percent !== this.state.percent) this.update({ percent });
  };
}

export interface RunningWork<Result> {
  query: UseQueryResult<Result>;
  progress: Progress;
}

/** Long work that starts when the component appears or its key changes, and is cancelled when it goes. */
export function useWork<Result>(key: unknown[], task: (work: Work) => Promise<Result>): RunningWork<Result> {
  const { system } = useDevice();
  const [progress] = useState(() => new Progress({ percent: 0 }));
  const query = useQuery({
    queryKey: [useId(), ...key],
    queryFn: ({ signal }) => task({ signal, onProgress: progress.report }),
    staleTime: Infinity,
  });
  // A phone that locks stops the work until it is unlocked.
  useEffect(() => (query.isFetching ? system.keepAwake() : undefined), [system, query.isFetching]);
  return { query, progress };
}
