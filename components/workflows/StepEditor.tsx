import { type ReactNode, useState } from 'react';
import { nameOfUuid } from '@/ble/standard';
import { fromPreset, toPreset } from '@/capture/presets';
import { METHOD_NAMES, methodsFor, type RunStep } from '@/capture/workflow';
import { TypedInput } from '@/components/fields/TypedInput';
import { Button } from '@/components/kit/Buttons';
import { Choice } from '@/components/kit/Choice';
import { Hint } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { Radios } from '@/components/kit/Radios';
import { useDevice } from '@/contexts/device';
import { useBackButton } from '@/hooks/useBackButton';
import { useEdits } from '@/hooks/useEdits';
import { useStored } from '@/hooks/useStored';
import { mappings } from '@/store/definitions';
import { isMediaType } from '@/types/column';
import type { Step } from '@/types/workflow';
import { collectRefusal, type FieldErrors, hasErrors } from '@/utils/errors';

interface StepEditorProps {
  step: RunStep;
  hasNfc: boolean;
  /** Null removes the step. */
  onDone(step: Step | null): void;
}

export function StepEditor({ step, hasNfc, onDone }: StepEditorProps): ReactNode {
  const { column } = step;
  const { decimalMark } = useDevice().system;
  const { data: allMappings = [] } = useStored(['mappings'], mappings.list);
  const edits = useEdits({ method: step.method, mappingId: step.mappingId, entry: fromPreset(column, step.default) });
  const { method, mappingId, entry } = edits.value;
  const [errors, setErrors] = useState<FieldErrors>({});
  const sensors = allMappings
    .filter(({ readings }) => readings.some(({ columnId }) => columnId === column.id))
    .map(({ id, deviceName, characteristicUuid }) => ({
      value: id,
      title: deviceName,
      detail: nameOfUuid(characteristicUuid),
    }));
  const isSensor = method === 'ble-latest';
  const takesDefault = !isSensor && !isMediaType(column.type);

  function finish(): void {
    const found: FieldErrors = {};
    const preset = takesDefault ? collectRefusal(found, 'default', () => toPreset(column, entry, decimalMark)) : null;
    if (isSensor && !sensors.some(({ value }) => value === mappingId)) found.mapping = 'Choose the sensor to read.';
    setErrors(found);
    if (!hasErrors(found))
      onDone({ columnId: column.id, method, default: preset ?? null, mappingId: isSensor ? mappingId : null });
  }

  const back = edits.isUnsaved() ? finish : undefined;
  useBackButton(back);

  return (
    <Page onBack={back} title={column.name} action={{ icon: 'check', label: 'Done', onPress: finish }}>
      <Radios
        label="Capture method"
        options={methodsFor(column.type, hasNfc).map((value) => ({ value, title: METHOD_NAMES[value] }))}
        value={method}
        onChange={(next) => edits.change({ method: next })}
      />
      {isSensor && (
        <Choice
          label="Sensor"
          options={sensors}
          value={mappingId}
          onChange={(next) => edits.change({ mappingId: next })}
          error={errors.mapping}
          emptyHint="Map a sensor to this column under Devices first."
        />
      )}
      {takesDefault && (
        <TypedInput
          label="Default value"
          type={column.type}
          entry={entry}
          onChange={(next) => edits.change({ entry: next })}
          error={errors.default}
        />
      )}
      <Hint>
        {column.sticky
          ? 'This column is sticky: a repeat keeps its value.'
          : 'To keep this value from one record to the next, make the column sticky in the Table Designer.'}
      </Hint>
      <Button icon="delete-outline" label="Remove step" onPress={() => onDone(null)} />
    </Page>
  );
}
