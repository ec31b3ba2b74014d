import type { ReactNode } from 'react';
import { Choice } from '@/components/kit/Choice';
import type { Database } from '@/store/databases';
import { isClosed, type Table } from '@/store/table';

interface TableChoiceProps {
  databases: Database[];
  table: Table | undefined;
  onChange(table: Table): void;
  error?: string;
}

export function findTable(databases: Database[], id: string | undefined): Table | undefined {
  return databases.flatMap(({ tables }) => tables).find((table) => table.id === id);
}

/** The table that a workflow or a mapping saves into. */
export function TableChoice({ databases, table, ...choice }: TableChoiceProps): ReactNode {
  const options = databases.flatMap(({ name, tables }) =>
    tables
      .filter((value) => value === table || !isClosed(value))
      .map((value) => ({ value, title: value.name, detail: name })),
  );
  return (
    <Choice
      label="Table"
      options={options}
      value={table}
      emptyHint="Create a table under Databases first."
      {...choice}
    />
  );
}
