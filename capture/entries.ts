import { parseCoordinates } from '@/capture/coordinates';
import { type DecimalMark, parseDecimal, parseInteger } from '@/capture/numbers';
import { parseLocalTime } from '@/capture/times';
import { cellProblem } from '@/store/values';
import type { ColumnType, SignedColumn } from '@/types/column';
import type { Cell, Cells, Entries, Entry, Value } from '@/types/value';
import { collectRefusal, type FieldErrors, Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';
import { valueText } from '@/utils/values';

function parseTyped(type: ColumnType, text: string, mark: DecimalMark): Value {
  switch (type) {
    case 'integer':
      return parseInteger(text, mark);
    case 'decimal':
      return parseDecimal(text, mark);
    case 'boolean':
      if (text !== 'Yes' && text !== 'No') throw new Refusal('Choose Yes or No.');
      return text === 'Yes';
    case 'datetime':
      return parseLocalTime(text);
    case 'location':
      return { ...parseCoordinates(text), accuracyM: null, takenAt: nowIso() };
    default:
      return text;
  }
}

/** The checked value of an entry, or undefined for an empty optional one. Throws a Refusal. */
export function resolveEntry(column: SignedColumn, entry: Entry | undefined, mark: DecimalMark): Cell | undefined {
  let cell: Cell | undefined;
  if (!entry || !('typed' in entry)) cell = entry;
  else if (entry.typed.trim() !== '') cell = { value: parseTyped(column.type, entry.typed.trim(), mark) };
  const problem = cellProblem(column, cell);
  if (problem) throw new Refusal(problem);
  return cell;
}

export function resolveEntries(
  columns: SignedColumn[],
  entries: Entries,
  mark: DecimalMark,
): { cells: Cells; errors: FieldErrors } {
  const cells: Cells = {};
  const errors: FieldErrors = {};
  for (const column of columns) {
    cells[column.id] = collectRefusal(errors, column.id, () => resolveEntry(column, entries[column.id], mark));
  }
  return { cells, errors };
}

/** What an entry's input shows. */
export function entryText(type: ColumnType, entry: Entry | undefined, mark: DecimalMark): string {
  if (entry && 'typed' in entry) return entry.typed;
  const text = valueText(type, entry?.value);
  return type === 'decimal' ? text.replace('.', mark) : text;
}
