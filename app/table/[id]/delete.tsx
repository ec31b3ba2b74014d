import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DeletePage } from '@/components/DeletePage';
import { Loaded } from '@/components/kit/Loaded';
import { useServices } from '@/contexts/services';
import { useRoutedTable } from '@/hooks/useRouted';
import { deleteTable } from '@/store/removal';

export default function DeleteTableScreen(): ReactNode {
  const { store } = useServices();
  return (
    <Loaded title="Delete table" query={useRoutedTable()}>
      {(table) => (
        <DeletePage
          kind="table"
          id={table.id}
          name={table.name}
          tables={[table]}
          onDelete={() => deleteTable(store, table.id).then(() => router.dismissTo(`/database/${table.databaseId}`))}
        />
      )}
    </Loaded>
  );
}
