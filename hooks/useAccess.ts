import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { askForAccess, explainAccess } from '@/capture/access';
import { useDevice } from '@/contexts/device';
import type { Access, AccessState } from '@/device/access';
import { useAction } from '@/hooks/useAction';

export interface AccessControl {
  /** Undefined until it has been read. */
  state: AccessState | undefined;
  /** Why the capability can't be used, or null. */
  obstacle: string | null;
  /** A failure of the system itself, when asking or opening its settings. */
  problem: string | undefined;
  /** Prompts at first use. Gives whether the capability can be used. */
  ask(): Promise<boolean>;
  askAgain(): void;
  openSettings(): void;
}

/** A capability's state, read again whenever the app returns to the front. */
export function useAccess(access: Access): AccessControl {
  const { system } = useDevice();
  const client = useQueryClient();
  const { run, problem } = useAction();
  const queryKey = ['access', access.capability];
  const { data: state, refetch } = useQuery({ queryKey, queryFn: () => access.read() });
  useEffect(() => system.onVisibilityChange((isVisible) => void (isVisible && refetch())), [system, refetch]);

  async function ask(again: boolean): Promise<boolean> {
    let answer: AccessState | undefined;
    await run(async () => {
      answer = await askForAccess(access, again);
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, answer);
    });
    return answer === 'granted';
  }

  return {
    state,
    obstacle: state ? explainAccess(access.capability, state) : null,
    problem,
    ask: () => ask(false),
    askAgain: () => void ask(true),
    openSettings: () => void run(() => access.openSettings(state ?? 'denied')),
  };
}
