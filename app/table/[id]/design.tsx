import type { ReactNode } from 'react';
import { Designer } from '@/components/design/Designer';
import { Loaded } from '@/components/kit/Loaded';
import { goBack } from '@/components/kit/Page';
import { useServices } from '@/contexts/services';
import { useRoutedTable } from '@/hooks/useRouted';
import { redesignTable } from '@/store/schemas';

export default function TableDesignerScreen(): ReactNode {
  const { store } = useServices();
  return (
    <Loaded title="Table Designer" query={useRoutedTable()}>
      {(table) => (
        <Designer
          title="Table Designer"
          initial={table}
          table={table}
          save={(design) => redesignTable(store, table.id, design)}
          onSaved={goBack}
        />
      )}
    </Loaded>
  );
}
