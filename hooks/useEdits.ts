import { useCallback, useRef, useState } from 'react';
import { type Action, useAction } from '@/hooks/useAction';

export interface Edits<Value> extends Action {
  value: Value;
  change(part: Partial<Value>): void;
  isUnsaved(): boolean;
  markSaved(): void;
}

/** An editor's own copy of what it edits, and its actions, whose last problem an edit takes away. */
export function useEdits<Value extends object>(initial: Value): Edits<Value> {
  const [value, setValue] = useState(initial);
  const hasChanged = useRef(false);
  const action = useAction();
  const { forgetProblem } = action;
  const change = useCallback(
    (part: Partial<Value>) => {
      hasChanged.current = true;
      forgetProblem();
      setValue((current) => ({ ...current, ...part }));
    },
    [forgetProblem],
  );
  return {
    ...action,
    value,
    change,
    isUnsaved: () => hasChanged.current,
    markSaved() {
      hasChanged.current = false;
    },
  };
}
