import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Loaded } from '@/components/kit/Loaded';
import { Mark } from '@/components/kit/Mark';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { ProofBadge } from '@/components/records/ProofBadge';
import { useRoutedDatabase } from '@/hooks/useRouted';
import { isClosed } from '@/store/table';
import { plural } from '@/utils/text';

export default function TablesScreen(): ReactNode {
  return (
    <Loaded title="Tables" query={useRoutedDatabase()}>
      {({ id, name, tables }) => {
        const create = (): void => router.navigate(`/database/${id}/new-table`);
        return (
          <Page title={name} action={{ icon: 'add', label: 'New table', onPress: create }}>
            {tables.length === 0 && (
              <Empty title="No tables yet" hint="A table has the columns that each record fills in.">
                <Button icon="add" label="Create" onPress={create} />
              </Empty>
            )}
            {tables.map((table) => (
              <Row
                key={table.id}
                title={table.name}
                detail={plural(table.recordCount, 'record')}
                onPress={() => router.navigate(`/table/${table.id}`)}
                onOptions={() => router.navigate(`/table/${table.id}/options`)}
              >
                {table.failure && <ProofBadge state="failed" />}
                {isClosed(table) && <Mark icon="lock-outline" word="Closed" />}
              </Row>
            ))}
          </Page>
        );
      }}
    </Loaded>
  );
}
