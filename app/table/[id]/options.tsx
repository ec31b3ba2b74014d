import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { StandingNotice } from '@/components/records/StandingNotice';
import { useRoutedTable } from '@/hooks/useRouted';

export default function TableOptionsScreen(): ReactNode {
  return (
    <Loaded title="Table" query={useRoutedTable()}>
      {(table) => (
        <Page title={table.name}>
          <StandingNotice table={table} />
          {table.standing === 'open' && (
            <>
              <Row title="Table Designer" onPress={() => router.replace(`/table/${table.id}/design`)} />
              <Row title="Rename" onPress={() => router.replace(`/table/${table.id}/rename`)} />
            </>
          )}
          <Row title="Verify All" onPress={() => router.replace(`/table/${table.id}/verify`)} />
          <Row title="Export" onPress={() => router.replace(`/export?of=${table.id}`)} />
          <Row title="Delete" onPress={() => router.replace(`/table/${table.id}/delete`)} />
        </Page>
      )}
    </Loaded>
  );
}
