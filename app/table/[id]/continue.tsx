import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Designer } from '@/components/design/Designer';
import { Loaded } from '@/components/kit/Loaded';
import { useServices } from '@/contexts/services';
import { useRoutedTable } from '@/hooks/useRouted';
import { continueTable } from '@/store/continuation';
import { LIMITS } from '@/types/limits';

const SUFFIX = ' (continued)';
const NOTE =
  'The new table takes over the drafts, workflows and sensor mappings. The records stay in the closed one. Check these columns before you save, since saving signs them.';

export default function ContinueTableScreen(): ReactNode {
  const { store } = useServices();
  return (
    <Loaded title="Continue table" query={useRoutedTable()}>
      {(table) => (
        <Designer
          title="Continue table"
          note={NOTE}
          initial={{
            name: [...table.name].slice(0, LIMITS.tableName - SUFFIX.length).join('') + SUFFIX,
            columns: table.columns,
          }}
          save={(design) => continueTable(store, table, design)}
          onSaved={(tableId) => {
            router.dismissTo(`/database/${table.databaseId}`);
            router.push(`/table/${tableId}`);
          }}
        />
      )}
    </Loaded>
  );
}
