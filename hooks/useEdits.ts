import { useRef, useState } from 'react';

export interface Edits<Value> {
  value: Value;
  change(part: Partial<Value>): void;
  isUnsaved(): boolean;
  markSaved(): void;
}

/** An editor's own copy of what it edits. */
export function useEdits<Value extends object>(initial: Value): Edits<Value> {
  const [value, setValue] = useState(initial);
  const hasChanged = useRef(false);
  return {
    value,
    change(part) {
      hasChanged.current = true;
      setValue((current) => ({ ...current, ...part }));
    },
    isUnsaved: () => hasChanged.current,
    markSaved() {
      hasChanged.current = false;
    },
  };
}
