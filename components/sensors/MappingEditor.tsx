import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { canConnect } from '@/ble/ingestion';
import { parseMapping, typeMapping } from '@/ble/mappingForm';
import { nameOfUuid } from '@/ble/standard';
import { AccessNotice } from '@/components/capture/AccessNotice';
import { Button, ButtonRow } from '@/components/kit/Buttons';
import { Confirm } from '@/components/kit/Confirm';
import { Fact } from '@/components/kit/Labelled';
import { LeaveGuard } from '@/components/kit/LeaveGuard';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { BackgroundNotice } from '@/components/sensors/BackgroundNotice';
import { MappingFields } from '@/components/sensors/MappingFields';
import { Nearby } from '@/components/sensors/Nearby';
import { findTable, TableChoice } from '@/components/TableChoice';
import { useDevice } from '@/contexts/device';
import { useServices } from '@/contexts/services';
import { useAccess } from '@/hooks/useAccess';
import { useEdits } from '@/hooks/useEdits';
import type { Database } from '@/store/databases';
import type { Mapping } from '@/types/mapping';
import { Refusal } from '@/utils/errors';

interface MappingEditorProps {
  initial: Mapping;
  databases: Database[];
  isNew?: boolean;
}

export function MappingEditor({ initial, databases, isNew }: MappingEditorProps): ReactNode {
  const { ingestion } = useServices();
  const { bluetooth, system } = useDevice();
  const access = useAccess(bluetooth.access);
  const edits = useEdits(
    typeMapping(initial, findTable(databases, initial.tableId)?.columns ?? [], system.decimalMark),
  );
  const { value: typed, change, run, problem } = edits;
  const [wasSubmitted, setSubmitted] = useState(false);
  const [sheet, setSheet] = useState<'device' | 'delete'>();
  const table = findTable(databases, typed.tableId);
  const columns = table?.columns ?? [];
  const parsed = parseMapping(typed, columns, system.decimalMark);
  const errors = wasSubmitted ? parsed.errors : {};
  const mayConnect = canConnect(access.state);
  const closeSheet = (): void => setSheet(undefined);

  async function save(thenStart: boolean): Promise<void> {
    setSubmitted(true);
    if (!parsed.value) throw new Refusal(`Not saved. ${Object.values(parsed.errors).find(Boolean)}`);
    await ingestion.save(parsed.value);
    edits.markSaved();
    if (thenStart) await ingestion.start(typed.id);
    router.dismissTo('/devices');
    if (thenStart) router.navigate('/monitor');
  }

  async function remove(): Promise<void> {
    await ingestion.remove(typed.id);
    edits.markSaved();
    router.dismissTo('/devices');
  }

  const foot = ingestion.tally(typed.id).isActive
    ? { label: 'Stop', onPress: () => run(() => ingestion.stop(typed.id)) }
    : { label: 'Start', onPress: () => run(() => save(true)) };

  return (
    <Page
      title="Mapping"
      problem={problem}
      foot={foot}
      action={{ icon: 'check', label: 'Save', onPress: () => run(() => save(false)) }}
    >
      <Fact label={`${nameOfUuid(initial.characteristicUuid)} from`} text={`${typed.deviceName} (${typed.deviceId})`} />
      {!mayConnect && <AccessNotice access={access} />}
      {access.state === 'notAsked' && (
        <Button icon="bluetooth" label="Connect for a live preview" onPress={access.ask} />
      )}
      <TableChoice
        databases={databases}
        table={table}
        error={errors.tableId}
        onChange={({ id }) => change({ tableId: id })}
      />
      <MappingFields {...{ typed, change, columns, errors, mayConnect }} />
      <ButtonRow>
        <Button icon="swap-horiz" label="Use another device" onPress={() => setSheet('device')} />
        {!isNew && <Button icon="delete-outline" label="Delete mapping" onPress={() => setSheet('delete')} />}
      </ButtonRow>
      <BackgroundNotice />
      {sheet === 'device' && (
        <Sheet onClose={closeSheet}>
          <Nearby
            onPick={(device) => {
              change(device);
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <Confirm
          title="Delete mapping"
          text="This stops and deletes the mapping. The records that it made stay."
          verb="Delete"
          onConfirm={remove}
          onClose={closeSheet}
        />
      )}
      <LeaveGuard isUnsaved={edits.isUnsaved} />
    </Page>
  );
}
