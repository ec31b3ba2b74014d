import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Notice } from '@/components/kit/Notice';
import { useServices } from '@/contexts/services';
import { fingerprintOf } from '@/proof/keys';
import { KEYSTORE_SILENT } from '@/store/keys';
import { isClosed, type Table } from '@/store/table';

function explainStanding({ standing, publicKey, checkedSeq, failure }: Table): string | null {
  switch (standing) {
    case 'open':
      return null;
    case 'unavailable':
      return `${KEYSTORE_SILENT} Until then nothing can be checked or saved.`;
    case 'damaged':
      return 'This table is closed: its newest record or its columns are not as they were sealed, and a new record could cover that up. You can still read and export it.';
    case 'unknownKey':
      return 'This table is closed: it is signed by a key that this phone doesn’t know. You can still read and export it.';
    case 'earlierKey': {
      const state = checkedSeq !== null && !failure ? 'intact under' : 'under';
      return `This table is closed. It is ${state} an earlier key, ${fingerprintOf(publicKey)}, which the phone lost and can’t vouch for. You can still read and export it.`;
    }
  }
}

/** Says why a table takes nothing new, and offers the way on. */
export function StandingNotice({ table }: { table: Table }): ReactNode {
  const { store } = useServices();
  return (
    <Notice icon="lock-outline" text={explainStanding(table)}>
      {isClosed(table) ? (
        <Button
          icon="arrow-forward"
          label="Continue in a new table"
          onPress={() => router.navigate(`/table/${table.id}/continue`)}
        />
      ) : (
        <Button icon="refresh" label="Try again" onPress={() => store.changes.emit('edit')} />
      )}
    </Notice>
  );
}
