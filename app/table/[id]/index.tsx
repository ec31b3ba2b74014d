import type { ReactNode } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { RecordList } from '@/components/records/RecordList';
import { useRoutedTable } from '@/hooks/useRouted';

export default function RecordsScreen(): ReactNode {
  return (
    <Loaded title="Records" query={useRoutedTable()}>
      {(table) => <RecordList key={table.id} table={table} />}
    </Loaded>
  );
}
