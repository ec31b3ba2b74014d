import { z } from 'zod';
import { RECORD_REASONS } from '@/proof/record';

export const failureShape = z.union([
  z.strictObject({ seq: z.int(), reason: z.enum(RECORD_REASONS) }),
  z.strictObject({ seq: z.null(), reason: z.literal('schema') }),
]);

/** The first thing wrong with a table. `seq` is the one that was expected at that place. */
export type Failure = z.infer<typeof failureShape>;

export const SCHEMA_FAILURE: Failure = { seq: null, reason: 'schema' };

export function explainFailure({ seq, reason }: Failure): string {
  switch (reason) {
    case 'link':
      return `The chain breaks at record ${seq}: a record is missing, out of place or was added afterwards.`;
    case 'value':
      return `Record ${seq} was changed after it was sealed.`;
    case 'media':
      return `A file attached to record ${seq} is missing or is not the one that was sealed.`;
    case 'signature':
      return `Record ${seq} is not signed by the table’s trusted key.`;
    case 'schema':
      return 'The table’s name, columns or database were changed after they were sealed.';
  }
}

/** A time that runs backwards is a notice, not a failure. */
export function explainClock(seq: number): string {
  return `Record ${seq} is dated earlier than the one before it, so the phone’s clock was set back.`;
}
