import { readingCell } from '@/ble/cells';
import { sourceKey } from '@/ble/feed';
import { ageOf, freshFor } from '@/ble/packet';
import type { Pool } from '@/ble/pool';
import type { Offer } from '@/capture/run';
import type { Column } from '@/types/column';
import type { Mapping } from '@/types/mapping';
import { collectRefusal, type FieldErrors } from '@/utils/errors';

/** What the newest packet of a mapping's sensor gives for one column. */
export function latestReading(pool: Pool, mapping: Mapping, column: Column): Offer & { problem?: string } {
  const reading = mapping.readings.find(({ columnId }) => columnId === column.id);
  if (!reading) return { isFresh: false, problem: 'The mapping no longer fills this column. You can type the value.' };
  const packet = pool.newest.get(sourceKey(mapping));
  if (!packet) return { isFresh: false };
  const errors: FieldErrors = {};
  const cell = collectRefusal(errors, 'problem', () => readingCell(mapping, reading, column, packet));
  return { cell, isFresh: ageOf(packet) <= freshFor(mapping), problem: errors.problem };
}
