import type { PropsWithChildren, ReactNode } from 'react';
import { Notice } from '@/components/kit/Notice';
import type { Table } from '@/store/table';
import { plural } from '@/utils/text';

export function UnexportedNotice({ tables, children }: PropsWithChildren<{ tables: Table[] }>): ReactNode {
  const count = tables.reduce((sum, table) => sum + table.unexported, 0);
  if (tables.every((table) => table.recordCount === 0)) return null;
  if (count === 0) return <Notice text="No record is newer than the last export. Make sure that its file arrived." />;
  return (
    <Notice
      icon="warning-amber"
      text={`${plural(count, 'record')} ${count === 1 ? 'is' : 'are'} newer than the last export. Nothing is backed up, so this phone may hold the only copy.`}
    >
      {children}
    </Notice>
  );
}
