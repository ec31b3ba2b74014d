import { useSyncExternalStore } from 'react';
import type { Observable } from '@/utils/observable';

export function useObserved<State>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.subscribe, () => observable.state);
}
