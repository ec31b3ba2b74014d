import { type ReactNode, useState } from 'react';
import { Capture } from '@/components/capture/Capture';
import { Button } from '@/components/kit/Buttons';
import { Labelled } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { TextField } from '@/components/kit/TextField';
import { Words } from '@/components/kit/Words';
import { useDevice } from '@/contexts/device';
import { addTrust, NO_TRUST, readSmallText, type Trust } from '@/export/trust';
import { useAction } from '@/hooks/useAction';
import { closing } from '@/utils/bytes';
import { plural } from '@/utils/text';

interface TrustProps {
  trust: Trust;
  onChange(trust: Trust): void;
}

/** The fingerprints and receipts that an export is held against. */
export function TrustInputs({ trust, onChange }: TrustProps): ReactNode {
  const [isAdding, setAdding] = useState(false);
  const { keys, receipts } = trust;
  const given = [
    'this phone’s key',
    keys.length && plural(keys.length, 'other key'),
    receipts.length && plural(receipts.length, 'receipt'),
  ];
  return (
    <Labelled label={`Compared with ${given.filter(Boolean).join(', ')}`}>
      <Button icon="add" label="Add a fingerprint or receipt" onPress={() => setAdding(true)} />
      {trust !== NO_TRUST && <Button icon="close" label="Forget them" onPress={() => onChange(NO_TRUST)} />}
      {isAdding && (
        <Sheet onClose={() => setAdding(false)}>
          <Adding
            trust={trust}
            onChange={(next) => {
              setAdding(false);
              onChange(next);
            }}
          />
        </Sheet>
      )}
    </Labelled>
  );
}

function Adding({ trust, onChange }: TrustProps): ReactNode {
  const { files, pickers } = useDevice();
  const [typed, setTyped] = useState('');
  const { run, problem } = useAction();
  const add = (text: string): void => onChange(addTrust(trust, text));
  const submit = (): Promise<void> => run(() => add(typed));

  async function pick(): Promise<void> {
    const picked = await pickers.pickFile('*/*');
    if (!picked) return;
    const text = await closing(await files.openPicked(picked.uri), readSmallText);
    await files.discardPicked(picked.uri);
    add(text);
  }

  return (
    <Page title="Fingerprint or receipt" problem={problem} action={{ icon: 'check', label: 'Done', onPress: submit }}>
      <Words tone="grey">
        Take the fingerprint from Settings on the phone that made the export, never from the export itself.
      </Words>
      <Capture
        hardware="scanner"
        label="Scan a fingerprint or receipt"
        onCaptured={({ value }) => run(() => add(String(value)))}
      >
        <TextField label="Fingerprint" keypad="code" value={typed} onChange={setTyped} onSubmit={submit} />
        <Button icon="attach-file" label="Pick a key or receipt file" onPress={() => run(pick)} />
      </Capture>
    </Page>
  );
}
