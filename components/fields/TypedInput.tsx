import type { ReactNode } from 'react';
import { entryText } from '@/capture/entries';
import { describeValue } from '@/capture/origins';
import { Button } from '@/components/kit/Buttons';
import { Group } from '@/components/kit/Labelled';
import { Radios } from '@/components/kit/Radios';
import { type Keypad, TextField } from '@/components/kit/TextField';
import { useDevice } from '@/contexts/device';
import type { ColumnType } from '@/types/column';
import type { Entry, Value } from '@/types/value';
import { nowIso } from '@/utils/time';

const TYPING: Partial<Record<ColumnType, { keypad: Keypad; placeholder?: string }>> = {
  text: { keypad: 'prose' },
  integer: { keypad: 'number' },
  decimal: { keypad: 'number' },
  datetime: { keypad: 'figures', placeholder: 'YYYY-MM-DD HH:MM' },
  location: { keypad: 'figures', placeholder: 'Latitude, longitude' },
  barcode: { keypad: 'code' },
  nfc: { keypad: 'code' },
};

const ANSWERS = [
  { value: true, title: 'Yes' },
  { value: false, title: 'No' },
  { value: undefined, title: 'No answer' },
];

export interface TypedInputProps {
  label: string;
  type: ColumnType;
  entry: Entry | undefined;
  onChange(entry: Entry | undefined): void;
  error?: string;
  autoFocus?: boolean;
  onSubmit?(): void;
}

/** Entry by hand, for every type that isn't a file. Any edit replaces a captured value, origin and all. */
export function TypedInput({ type, entry, onChange, ...field }: TypedInputProps): ReactNode {
  const { decimalMark } = useDevice().system;
  const cell = entry && 'value' in entry ? entry : undefined;
  if (type === 'boolean') {
    const answer = (value: Value | undefined): void => onChange(value === undefined ? undefined : { value });
    return <Radios label={field.label} error={field.error} options={ANSWERS} value={cell?.value} onChange={answer} />;
  }
  return (
    <Group>
      <TextField
        {...field}
        {...TYPING[type]}
        value={entryText(type, entry, decimalMark)}
        onChange={(typed) => onChange(typed === '' ? undefined : { typed })}
        hint={cell?.origin && describeValue(cell.value, cell.origin)}
      />
      {type === 'datetime' && <Button icon="schedule" label="Now" onPress={() => onChange({ value: nowIso() })} />}
    </Group>
  );
}
