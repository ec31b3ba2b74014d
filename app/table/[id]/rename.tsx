import type { ReactNode } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { NamePage } from '@/components/kit/NamePage';
import { goBack } from '@/components/kit/Page';
import { useServices } from '@/contexts/services';
import { useRoutedTable } from '@/hooks/useRouted';
import { redesignTable } from '@/store/schemas';

export default function RenameTableScreen(): ReactNode {
  const { store } = useServices();
  return (
    <Loaded title="Rename table" query={useRoutedTable()}>
      {(table) => (
        <NamePage
          title="Rename table"
          initial={table.name}
          onSave={(name) => redesignTable(store, table.id, { name }).then(goBack)}
        />
      )}
    </Loaded>
  );
}
