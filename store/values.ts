import { isMediaType, type SignedColumn } from '@/types/column';
import type { Values } from '@/types/record';
import type { Cell, Cells, Origin } from '@/types/value';
import { Refusal } from '@/utils/errors';
import { valueProblem } from '@/utils/values';

/** Why the column can't take the cell, or undefined when it can. */
export function cellProblem(column: SignedColumn, cell: Cell | undefined): string | undefined {
  if (!cell) return column.required ? 'This field is required.' : undefined;
  if (isMediaType(column.type) && cell.file?.sha256 !== cell.value) return 'Attach the file again.';
  return valueProblem(column.type, cell.value);
}

/** A record's `values`. Throws a Refusal that names the first column at fault. */
export function recordValues(columns: SignedColumn[], cells: Cells): Values {
  const values: Values = {};
  const origins: Record<string, Origin> = {};
  for (const column of columns) {
    const cell = cells[column.id];
    const problem = cellProblem(column, cell);
    if (problem) throw new Refusal(`${column.name}: ${problem}`);
    if (cell) values[column.id] = cell.value;
    if (cell?.origin) origins[column.id] = cell.origin;
  }
  if (Object.keys(cells).some((id) => cells[id] && !(id in values))) {
    throw new Refusal('A value belongs to a column that the table no longer has.');
  }
  if (Object.keys(values).length === 0) throw new Refusal('Fill in at least one field.');
  if (Object.keys(origins).length > 0) values.$origin = origins;
  return values;
}

export function reasonValues(typed = ''): Values {
  const reason = typed.trim();
  if (reason === '') return {};
  const problem = valueProblem('text', reason);
  if (problem) throw new Refusal(`Reason: ${problem}`);
  return { $reason: reason };
}
