// A workflow's defaults and a mapping's constants are stored as text that means the same in every
// language and time zone.

import { resolveEntry } from '@/capture/entries';
import type { DecimalMark } from '@/capture/numbers';
import type { SignedColumn } from '@/types/column';
import type { Entry } from '@/types/value';
import { collectRefusal } from '@/utils/errors';
import { valueText } from '@/utils/values';

/** Null for an empty entry. Throws a Refusal. */
export function toPreset(column: SignedColumn, entry: Entry | undefined, mark: DecimalMark): string | null {
  const cell = resolveEntry({ ...column, required: false }, entry, mark);
  return cell ? valueText('text', cell.value) : null;
}

/** Text that no longer fits its column stays as typed, so that saving names the problem. */
export function fromPreset(column: SignedColumn, preset: string | null | undefined): Entry | undefined {
  if (!preset) return undefined;
  const entry = { typed: preset };
  return collectRefusal({}, column.id, () => resolveEntry(column, entry, '.')) ?? entry;
}
