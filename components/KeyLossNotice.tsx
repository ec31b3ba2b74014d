import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Notice } from '@/components/kit/Notice';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useStored } from '@/hooks/useStored';
import { readFlag, writeFlag } from '@/store/flags';

const KEY_LOST =
  'This phone lost its signing key, as can happen after a restore or a system fault, so Sealbook made a new one. No record is lost. Your earlier tables are closed: you can read and export them, and continue each in a new table. Give auditors the new fingerprint from Settings.';

export function KeyLossNotice(): ReactNode {
  const { store } = useServices();
  const { run, problem } = useAction();
  const { data: wasLost } = useStored(['keyLost'], () => readFlag(store, 'keyLost'));
  if (!wasLost) return null;
  return (
    <Notice icon="key-off" text={problem ?? KEY_LOST}>
      <Button icon="check" label="Understood" onPress={() => run(() => writeFlag(store, 'keyLost', false))} />
    </Notice>
  );
}
