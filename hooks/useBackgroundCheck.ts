import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/services';
import { useGiveWay } from '@/hooks/useGiveWay';
import { Progress } from '@/hooks/useWork';
import { verifyAgain, verifyUnchecked } from '@/store/verify';
import { messageOf } from '@/utils/errors';

const REST_MS = 1000;

/** Keeps a table checked for as long as its screen is in front: all of it once, then whatever is added. */
export function useBackgroundCheck(tableId: string, mayStart: boolean): { progress: Progress; problem?: string } {
  const { store } = useServices();
  const giveWay = useGiveWay();
  const isWanted = useIsFocused() && mayStart;
  const [progress] = useState(() => new Progress({ percent: 0 }));
  const [problem, setProblem] = useState<string>();
  const owesRecheck = useRef(store.passes.has(tableId));

  useEffect(() => {
    if (!isWanted) return;
    const leaving = new AbortController();
    let rest: ReturnType<typeof setTimeout>;
    async function catchUp(): Promise<void> {
      const work = { signal: leaving.signal, onProgress: progress.report, giveWay };
      await verifyUnchecked(store, tableId, work);
      if (owesRecheck.current) await verifyAgain(store, tableId, work);
      owesRecheck.current = false;
    }
    async function check(): Promise<void> {
      const message = await catchUp().then(() => undefined, messageOf);
      if (leaving.signal.aborted) return;
      setProblem(message);
      rest = setTimeout(check, REST_MS);
    }
    void check();
    return () => {
      clearTimeout(rest);
      leaving.abort();
    };
  }, [store, giveWay, tableId, isWanted, progress]);

  return { progress, problem };
}
