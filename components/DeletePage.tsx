import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { UnexportedNotice } from '@/components/exports/UnexportedNotice';
import { Button } from '@/components/kit/Buttons';
import { Page } from '@/components/kit/Page';
import { TextField } from '@/components/kit/TextField';
import { Words } from '@/components/kit/Words';
import { useAction } from '@/hooks/useAction';
import type { Table } from '@/store/table';
import { sameName } from '@/utils/names';
import { plural } from '@/utils/text';

interface DeletePageProps {
  kind: 'database' | 'table';
  name: string;
  tables: Table[];
  id: string;
  onDelete(): Promise<unknown>;
}

export function DeletePage({ kind, name, tables, id, onDelete }: DeletePageProps): ReactNode {
  const [typed, setTyped] = useState('');
  const { run, isBusy, problem } = useAction();
  const records = tables.reduce((sum, table) => sum + table.recordCount, 0);
  const isConfirmed = sameName(typed, name);
  return (
    <Page
      title={`Delete ${kind}`}
      problem={problem}
      foot={{ label: isBusy ? 'Deleting…' : 'Delete', disabled: isBusy || !isConfirmed, onPress: () => run(onDelete) }}
    >
      <Words>
        This deletes “{name}” with its {kind === 'database' ? `${plural(tables.length, 'table')} and ` : ''}
        {plural(records, 'record')}, and all their files, workflows and sensor mappings. It can’t be undone.
      </Words>
      <UnexportedNotice tables={tables}>
        <Button icon="ios-share" label="Export first" onPress={() => router.navigate(`/export?of=${id}`)} />
      </UnexportedNotice>
      <TextField label={`Type the ${kind}’s name to confirm`} keypad="code" value={typed} onChange={setTyped} />
    </Page>
  );
}
