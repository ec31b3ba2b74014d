import { memo, type ReactNode, useSyncExternalStore } from 'react';
import type { Form } from '@/capture/form';
import { Capture, type Hardware } from '@/components/capture/Capture';
import { MediaInput } from '@/components/fields/MediaInput';
import { TypedInput } from '@/components/fields/TypedInput';
import { type Column, type ColumnType, isMediaType } from '@/types/column';
import type { Cell } from '@/types/value';
import type { Method } from '@/types/workflow';

const HARDWARE: Partial<Record<ColumnType | Method, Hardware>> = {
  barcode: 'scanner',
  scan: 'scanner',
  nfc: 'nfc',
  location: 'locator',
};

/** How a field behaves as a workflow's step. */
export interface StepManner {
  method: Method;
  startsItself: boolean;
  isRepeat?(cell: Cell): boolean;
  onCaptured(cell?: Cell): void;
  onSubmit(): void;
}

interface FieldProps {
  form: Form;
  column: Column;
  step?: StepManner;
}

/** One column of a form. It follows its own entry alone, so typing in a wide table draws one field. */
export const Field = memo(function Field({ form, column, step }: FieldProps): ReactNode {
  const { id, type } = column;
  const entry = useSyncExternalStore(form.subscribe, () => form.state.draft.entries[id]);
  const error = useSyncExternalStore(form.subscribe, () => form.state.errors[id]);
  const label = column.required ? `${column.name} (required)` : column.name;

  if (isMediaType(type)) {
    // Text left in a draft from before the column's type changed must be removable too.
    const cell = entry && 'typed' in entry ? { value: entry.typed } : entry;
    return <MediaInput {...{ form, type, label, cell, error }} columnId={id} onCaptured={step?.onCaptured} />;
  }

  const input = (
    <TypedInput
      {...{ type, label, entry, error }}
      onChange={(next) => form.set(id, next)}
      autoFocus={step?.method === 'manual'}
      onSubmit={step?.onSubmit}
    />
  );
  const asked = step && HARDWARE[step.method];
  const hardware = asked ?? HARDWARE[type];
  if (!hardware) return input;
  return (
    <Capture
      hardware={hardware}
      step={step && { startsItself: step.startsItself && asked !== undefined, isRepeat: step.isRepeat }}
      onCaptured={(cell) => {
        form.set(id, cell);
        step?.onCaptured(cell);
      }}
    >
      {input}
    </Capture>
  );
});
