import { useCallback, useRef, useState } from 'react';
import { useDevice } from '@/contexts/device';
import { messageOf } from '@/utils/errors';

export interface Action {
  /** Does nothing while an earlier task is still running, so a double tap acts once. */
  run(task: () => unknown): Promise<void>;
  isBusy: boolean;
  /** Why the last task failed. */
  problem: string | undefined;
  forgetProblem(): void;
}

export function useAction(): Action {
  const { system } = useDevice();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function run(task: () => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setProblem(undefined);
    try {
      await task();
    } catch (error) {
      system.haptic('error');
      setProblem(messageOf(error));
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { run, isBusy, problem, forgetProblem: useCallback(() => setProblem(undefined), []) };
}
