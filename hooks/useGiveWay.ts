import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { STORED } from '@/hooks/useStored';
import { sleep } from '@/utils/pace';

const WAIT_MS = 200;
const MOST_WAITS = 10;

/** For work behind a screen: resolves once the screen has read and drawn what it wanted, or has had two seconds. */
export function useGiveWay(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(async () => {
    for (let waits = 0; waits < MOST_WAITS; waits += 1) {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: WAIT_MS }));
      if (client.isFetching({ queryKey: [STORED] }) === 0) return;
      await sleep(WAIT_MS);
    }
  }, [client]);
}
