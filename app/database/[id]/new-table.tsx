import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Designer } from '@/components/design/Designer';
import { Loaded } from '@/components/kit/Loaded';
import { useServices } from '@/contexts/services';
import { useRoutedDatabase } from '@/hooks/useRouted';
import { createTable } from '@/store/schemas';

export default function NewTableScreen(): ReactNode {
  const { store } = useServices();
  return (
    <Loaded title="New table" query={useRoutedDatabase()}>
      {({ id }) => (
        <Designer
          title="New table"
          initial={{ name: '', columns: [] }}
          save={(design) => createTable(store, id, design)}
          onSaved={(tableId) => router.replace(`/table/${tableId}`)}
        />
      )}
    </Loaded>
  );
}
