import { type ReactNode, useEffect, useState } from 'react';
import { servicesOf } from '@/contexts/services';
import { device } from '@/dev/device';
import { Check, Input, Section, Select } from '@/dev/panel/controls';
import { loadMany, loadSample } from '@/dev/sample';
import { disk, keystore, RESTARTS } from '@/dev/storage';
import type { Store } from '@/store/store';
import { TAMPERINGS } from '@/test/fakes/tamper';
import { messageOf } from '@/utils/errors';

const setDiskFull = (isFull: boolean): unknown => Object.assign(disk, { isFull });
const wakeKeystore = (): unknown => Object.assign(keystore, { isSilent: false });

function useTables(): { id: string; label: string }[] {
  const [tables, setTables] = useState<{ id: string; label: string }[]>([]);
  useEffect(() => {
    const following = servicesOf(device).then(({ store }) => {
      const read = (): unknown =>
        store.db
          .all<{ id: string; label: string }>("SELECT id, rowid || '. ' || name AS label FROM tables ORDER BY rowid")
          .then(setTables);
      read();
      return store.changes.subscribe((kind) => kind === 'edit' && read());
    });
    // The app itself says why the database won't open.
    const stopping = following.catch(() => undefined);
    return () => void stopping.then((stop) => stop?.());
  }, []);
  return tables;
}

export function DataControls(): ReactNode {
  const tables = useTables();
  const [chosen, setChosen] = useState('');
  const [seq, setSeq] = useState('1');
  const [outcome, setOutcome] = useState('');
  const table = tables.find(({ label }) => label === chosen) ?? tables[0];

  function button(label: string, task: (store: Store) => Promise<void>): ReactNode {
    async function onClick(): Promise<void> {
      setOutcome('Working…');
      const { store } = await servicesOf(device);
      setOutcome(await task(store).then(() => `Done: ${label}`, messageOf));
      store.changes.emit('edit');
    }
    return (
      <button key={label} onClick={onClick}>
        {label}
      </button>
    );
  }

  return (
    <>
      <Section title="Data">
        {button('Load sample data', loadSample)}
        {button('Load 10,000 records', (store) => loadMany(store, 10_000))}
        {Object.entries(RESTARTS).map(([label, restart]) => (
          <button key={label} onClick={restart}>
            {label}
          </button>
        ))}
        {keystore.isSilent && <button onClick={wakeKeystore}>Let the keystore answer</button>}
        <Check label="Disk is full" onChange={setDiskFull} />
      </Section>
      <Section title="Tamper">
        <Select
          label="Table"
          options={tables.map(({ label }) => label)}
          value={table?.label ?? ''}
          onChange={setChosen}
        />
        <Input label="Record" value={seq} onChange={setSeq} />
        {Object.entries(TAMPERINGS).map(([label, tamper]) =>
          button(label, ({ db }) =>
            tamper({ sql: db, files: device.files, tableId: table?.id ?? '', seq: Number(seq) }),
          ),
        )}
      </Section>
      <output>{outcome}</output>
    </>
  );
}
