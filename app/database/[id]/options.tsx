import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { useRoutedDatabase } from '@/hooks/useRouted';

export default function DatabaseOptionsScreen(): ReactNode {
  return (
    <Loaded title="Database" query={useRoutedDatabase()}>
      {({ id, name }) => (
        <Page title={name}>
          <Row title="Rename" onPress={() => router.replace(`/database/${id}/rename`)} />
          <Row title="Export" onPress={() => router.replace(`/export?of=${id}`)} />
          <Row title="Delete" onPress={() => router.replace(`/database/${id}/delete`)} />
        </Page>
      )}
    </Loaded>
  );
}
