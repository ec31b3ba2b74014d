import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/** The monotonic clock, read every half second while this screen is in front. */
export function useTick(): number {
  const isFocused = useIsFocused();
  const [tick, setTick] = useState(() => performance.now());
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => setTick(performance.now()), 500);
    return () => clearInterval(timer);
  }, [isFocused]);
  return tick;
}

/** The milliseconds since this component appeared. */
export function useElapsed(): number {
  const tick = useTick();
  const [start] = useState(tick);
  return tick - start;
}
