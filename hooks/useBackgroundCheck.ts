import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/services';
import { Progress } from '@/hooks/useWork';
import { verifyAgain, verifyUnchecked } from '@/store/verify';
import { messageOf } from '@/utils/errors';
import { sleep } from '@/utils/pace';

const REST_MS = 1000;

/** Keeps a table checked for as long as its screen is in front: all of it once, then whatever is added. */
export function useBackgroundCheck(tableId: string, mayStart: boolean): { progress: Progress; problem?: string } {
  const { store } = useServices();
  const client = useQueryClient();
  const isWanted = useIsFocused() && mayStart;
  const [progress] = useState(() => new Progress({ percent: 0 }));
  const [problem, setProblem] = useState<string>();
  const owesRecheck = useRef(store.passes.has(tableId));

  useEffect(() => {
    if (!isWanted) return;
    const leaving = new AbortController();
    let rest: ReturnType<typeof setTimeout>;
    async function giveWay(): Promise<void> {
      for (let waits = 0; waits < 20 && client.isFetching() > 0; waits += 1) await sleep(100);
    }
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
    // The rows are drawn first.
    rest = setTimeout(check, 100);
    return () => {
      clearTimeout(rest);
      leaving.abort();
    };
  }, [store, client, tableId, isWanted, progress]);

  return { progress, problem };
}
