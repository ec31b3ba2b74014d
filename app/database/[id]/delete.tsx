import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DeletePage } from '@/components/DeletePage';
import { Loaded } from '@/components/kit/Loaded';
import { useServices } from '@/contexts/services';
import { useRoutedDatabase } from '@/hooks/useRouted';
import { deleteDatabase } from '@/store/removal';

export default function DeleteDatabaseScreen(): ReactNode {
  const { store } = useServices();
  return (
    <Loaded title="Delete database" query={useRoutedDatabase()}>
      {(database) => (
        <DeletePage
          kind="database"
          {...database}
          onDelete={() => deleteDatabase(store, database.id).then(() => router.dismissTo('/'))}
        />
      )}
    </Loaded>
  );
}
