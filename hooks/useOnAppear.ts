import { useEffect, useEffectEvent } from 'react';

/** Starts a task once, when the component is first drawn. */
export function useOnAppear(task: () => unknown): void {
  const start = useEffectEvent(task);
  useEffect(() => void start(), []);
}
