import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyLossNotice } from '@/components/KeyLossNotice';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { useStored } from '@/hooks/useStored';
import { listDatabases } from '@/store/databases';
import { plural } from '@/utils/text';
import { localTime } from '@/utils/time';

const create = (): void => router.navigate('/database/new');

export default function DatabasesScreen(): ReactNode {
  return (
    <Loaded isTab title="Databases" query={useStored(['summaries'], listDatabases)}>
      {(databases) => (
        <Page isTab title="Databases" action={{ icon: 'add', label: 'New database', onPress: create }}>
          <KeyLossNotice />
          {databases.length === 0 && (
            <Empty title="No databases yet" hint="A database holds the tables of one site or job.">
              <Button icon="add" label="Create" onPress={create} />
            </Empty>
          )}
          {databases.map(({ id, name, tableCount, lastInsertAt }) => (
            <Row
              key={id}
              title={name}
              detail={`${plural(tableCount, 'table')} · ${lastInsertAt ? `last record ${localTime(lastInsertAt).slice(0, 16)}` : 'no records'}`}
              onPress={() => router.navigate(`/database/${id}`)}
              onOptions={() => router.navigate(`/database/${id}/options`)}
            />
          ))}
        </Page>
      )}
    </Loaded>
  );
}
