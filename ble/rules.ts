// What a mapping must satisfy to be saved, and to be started.

import { resolveEntry } from '@/capture/entries';
import { fromPreset } from '@/capture/presets';
import { type Column, isTextType } from '@/types/column';
import type { Mapping, Reading } from '@/types/mapping';
import type { Cells } from '@/types/value';
import { collectRefusal, type FieldErrors, Refusal } from '@/utils/errors';

/** The column that a reading fills. Throws a Refusal when there is none, or it can't hold the reading. */
export function targetOf(reading: Reading, columns: Column[]): Column {
  const column = columns.find(({ id }) => id === reading.columnId);
  if (!column) throw new Refusal('Choose a column for the reading.');
  const { name, type } = column;
  const fits =
    isTextType(type) || type === 'decimal' || type === 'integer' || (type === 'boolean' && reading.decoder === 'json');
  if (!fits) throw new Refusal(`“${name}” is of type ${type}, which a ${reading.decoder} reading doesn’t fit.`);
  if (type === 'integer' && /\.\d*[1-9]/.test(`${reading.scale} ${reading.offset}`)) {
    throw new Refusal(`This scale or offset gives fractions, which don’t fit the integer column “${name}”.`);
  }
  return column;
}

/** The constant part of each record. Throws a Refusal when the mapping can't make whole records by itself. */
export function constantCells(mapping: Mapping, columns: Column[]): Cells {
  const targets = mapping.readings.map((reading) => targetOf(reading, columns));
  const cells: Cells = {};
  const errors: FieldErrors = {};
  for (const column of columns.filter((candidate) => !targets.includes(candidate))) {
    const entry = fromPreset(column, mapping.constants[column.id]);
    if (column.required && !entry) {
      throw new Refusal(`“${column.name}” is required. Edit the mapping to give it a constant or a reading.`);
    }
    cells[column.id] = collectRefusal(errors, column.id, () => resolveEntry(column, entry, '.'));
    if (errors[column.id]) throw new Refusal(`The constant for “${column.name}”: ${errors[column.id]}`);
  }
  return cells;
}
