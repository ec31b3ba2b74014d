// The rules of a table's design, which the designer shows and the store enforces.

import type { Table } from '@/store/table';
import type { Column } from '@/types/column';
import { LIMITS } from '@/types/limits';
import { Refusal } from '@/utils/errors';
import { acceptName, nameProblem, tidyName } from '@/utils/names';

export interface Design {
  name: string;
  columns: Column[];
}

export const TOO_MANY_COLUMNS = `A table can have at most ${LIMITS.columns} columns.`;

/** A column that records may already use can't be deleted or given another type. */
export function isFixed(columnId: string, table: Table | undefined): boolean {
  return table !== undefined && table.recordCount > 0 && table.columns.some(({ id }) => id === columnId);
}

export function columnNameProblem(column: Column, columns: Column[]): string | undefined {
  const others = columns.filter(({ id }) => id !== column.id).map(({ name }) => name);
  return nameProblem(column.name, LIMITS.columnName, others);
}

/** The design as it is stored. Throws a Refusal when it breaks a rule. */
export function acceptDesign(design: Design, otherTableNames: string[], table?: Table): Design {
  const { columns } = design;
  const name = acceptName(design.name, LIMITS.tableName, otherTableNames);
  if (columns.length === 0) throw new Refusal('Add at least one column.');
  if (columns.length > LIMITS.columns) throw new Refusal(TOO_MANY_COLUMNS);
  for (const column of columns) {
    const problem = columnNameProblem(column, columns);
    if (problem) throw new Refusal(problem);
  }
  for (const old of table?.columns ?? []) {
    if (isFixed(old.id, table) && !columns.some(({ id, type }) => id === old.id && type === old.type)) {
      throw new Refusal(`The table has records, so “${old.name}” can’t be deleted or given another type.`);
    }
  }
  return { name, columns: columns.map((column) => ({ ...column, name: tidyName(column.name) })) };
}
