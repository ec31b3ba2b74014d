import type { ReactNode } from 'react';
import type { FeedSource } from '@/ble/feed';
import { parseReading, type TypedReading } from '@/ble/mappingForm';
import { describeColumn } from '@/components/design/columnTypes';
import { Choice } from '@/components/kit/Choice';
import { type Keypad, TextField } from '@/components/kit/TextField';
import { Preview } from '@/components/sensors/Preview';
import { useDevice } from '@/contexts/device';
import type { Column } from '@/types/column';
import { COMMON_DECODERS, type Decoder, DECODERS } from '@/types/mapping';

const DECODER_WORDS: Record<Decoder, string> = {
  uint8: '1 byte',
  int8: '1 byte, signed',
  int16LE: '2 bytes, signed, low byte first',
  uint16LE: '2 bytes, low byte first',
  int16BE: '2 bytes, signed, high byte first',
  uint16BE: '2 bytes, high byte first',
  uint24LE: '3 bytes, low byte first',
  int32LE: '4 bytes, signed, low byte first',
  uint32LE: '4 bytes, low byte first',
  float32LE: '4-byte floating point',
  medfloat16: '2-byte medical float (IEEE 11073)',
  medfloat32: '4-byte medical float (IEEE 11073)',
  utf8: 'Text',
  json: 'A value at a path in JSON text',
  textNumber: 'The first number in text',
};

const DECODER_OPTIONS = DECODERS.map((value, index) => ({
  value,
  title: value,
  detail: DECODER_WORDS[value],
  isRare: index >= COMMON_DECODERS.length,
}));

interface ReadingFieldsProps {
  typed: TypedReading;
  onChange(typed: TypedReading): void;
  columns: Column[];
  columnError: string | undefined;
  /** Undefined while the sensor can't be previewed. */
  source: FeedSource | undefined;
  showsMore: boolean;
}

export function ReadingFields({
  typed,
  onChange,
  columns,
  columnError,
  source,
  showsMore,
}: ReadingFieldsProps): ReactNode {
  const { value: reading, errors } = parseReading(typed, useDevice().system.decimalMark);
  const type = columns.find(({ id }) => id === typed.columnId)?.type ?? 'text';

  function field(name: keyof TypedReading, label: string, keypad: Keypad, hint?: string): ReactNode {
    return (
      <TextField
        {...{ label, keypad, hint }}
        value={typed[name]}
        error={errors[name]}
        onChange={(text) => onChange({ ...typed, [name]: text })}
      />
    );
  }

  return (
    <>
      <Choice
        label="Column"
        options={columns.map((column) => ({ value: column.id, title: column.name, detail: describeColumn(column) }))}
        value={typed.columnId}
        onChange={(columnId) => onChange({ ...typed, columnId })}
        error={columnError}
        emptyHint="Choose a table first."
      />
      {source && <Preview source={source} reading={reading} type={type} />}
      <Choice
        label="Decoder"
        options={DECODER_OPTIONS}
        value={typed.decoder}
        onChange={(decoder) => onChange({ ...typed, decoder })}
      />
      {typed.decoder === 'json' && field('jsonPath', 'JSON path', 'code')}
      {field('byteOffset', 'Byte offset', 'number', 'The first byte is 0')}
      {field('scale', 'Scale', 'number')}
      {field('offset', 'Offset', 'number', 'value = raw × scale + offset')}
      {(showsMore || errors.noReading !== undefined) &&
        field('noReading', 'No-reading bytes', 'code', 'Hex, in the order sent. A packet with them is skipped')}
    </>
  );
}
