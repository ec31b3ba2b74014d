import { Fragment, type ReactNode, useState } from 'react';
import { constantColumns, newReading, parseSource, type TypedMapping, typeReading } from '@/ble/mappingForm';
import { TypedInput } from '@/components/fields/TypedInput';
import { Button } from '@/components/kit/Buttons';
import { Radios } from '@/components/kit/Radios';
import { type Keypad, TextField } from '@/components/kit/TextField';
import { Words } from '@/components/kit/Words';
import { ReadingFields } from '@/components/sensors/ReadingFields';
import { useDevice } from '@/contexts/device';
import type { Column } from '@/types/column';
import type { FieldErrors } from '@/utils/errors';

const MODES = [
  { value: 'notify', title: 'Notify' },
  { value: 'poll', title: 'Read on a timer' },
] satisfies { value: TypedMapping['mode']; title: string }[];

type TextSetting = 'characteristicUuid' | 'pollSec' | 'minIntervalMs' | 'wakeHex' | 'wakeUuid';

interface MappingFieldsProps {
  typed: TypedMapping;
  change(part: Partial<TypedMapping>): void;
  columns: Column[];
  errors: FieldErrors;
  mayConnect: boolean;
}

export function MappingFields({ typed, change, columns, errors, mayConnect }: MappingFieldsProps): ReactNode {
  const { decimalMark } = useDevice().system;
  const { readings, constants, wakeHex, wakeUuid } = typed;
  const [showsMore, setShowsMore] = useState(wakeHex !== '');
  // Half-typed bytes must never reach a sensor, so the preview writes them only when asked.
  const [sentWake, setSentWake] = useState({ wakeHex, wakeUuid });
  const source = mayConnect ? parseSource({ ...typed, ...sentWake }, decimalMark).value : undefined;

  function field(name: TextSetting, label: string, keypad: Keypad, hint?: string): ReactNode {
    return (
      <TextField
        {...{ label, keypad, hint }}
        value={typed[name]}
        error={errors[name]}
        onChange={(text) => change({ [name]: text })}
      />
    );
  }

  return (
    <>
      {readings.map((reading, index) => (
        <Fragment key={index}>
          {readings.length > 1 && <Words size="row">Reading {index + 1}</Words>}
          <ReadingFields
            {...{ columns, source, showsMore }}
            typed={reading}
            columnError={errors[`${index}.columnId`]}
            onChange={(next) => change({ readings: readings.map((other) => (other === reading ? next : other)) })}
          />
          {readings.length > 1 && (
            <Button
              icon="delete-outline"
              label={`Remove reading ${index + 1}`}
              onPress={() => change({ readings: readings.filter((other) => other !== reading) })}
            />
          )}
        </Fragment>
      ))}
      {showsMore && (
        <Button
          icon="add"
          label="Add a reading from the same packet"
          onPress={() => change({ readings: [...readings, typeReading(newReading(), decimalMark)] })}
        />
      )}
      {constantColumns(typed, columns).map(({ id, name, type, required }) => (
        <TypedInput
          key={id}
          label={`Constant for ${name}${required ? ' (required to start)' : ''}`}
          type={type}
          entry={constants[id]}
          error={errors[id]}
          onChange={(entry) => change({ constants: { ...constants, [id]: entry } })}
        />
      ))}
      {field(
        'minIntervalMs',
        'Minimum interval (ms)',
        'number',
        'Readings that come sooner are left out. 0 keeps them all',
      )}
      <Radios label="Mode" options={MODES} value={typed.mode} onChange={(mode) => change({ mode })} />
      {typed.mode === 'poll' && field('pollSec', 'Read every (seconds)', 'number', '1 to 3600')}
      {field('characteristicUuid', 'Characteristic UUID', 'code')}
      {showsMore ? (
        <>
          {field('wakeHex', 'Wake bytes', 'code', 'Hex, written after each connect')}
          {field('wakeUuid', 'Wake characteristic UUID', 'code', 'Leave empty to write to the same characteristic')}
          {(wakeHex !== sentWake.wakeHex || wakeUuid !== sentWake.wakeUuid) && (
            <Button
              icon="send"
              label="Try the wake bytes in the preview"
              onPress={() => setSentWake({ wakeHex, wakeUuid })}
            />
          )}
        </>
      ) : (
        <Button icon="expand-more" label="More settings" onPress={() => setShowsMore(true)} />
      )}
    </>
  );
}
