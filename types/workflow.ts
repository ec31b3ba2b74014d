import { z } from 'zod';

const METHODS = ['manual', 'scan', 'nfc', 'photo', 'audio', 'location', 'ble-latest'] as const;

const stepShape = z.object({
  columnId: z.string(),
  method: z.enum(METHODS),
  /** Text in the column's plain form, parsed like typed input when a run is saved. */
  default: z.string().nullable(),
  /** The mapping that a `ble-latest` step reads. */
  mappingId: z.string().nullable(),
});

export const workflowShape = z.object({
  id: z.string(),
  tableId: z.string(),
  name: z.string(),
  steps: z.array(stepShape),
  repeat: z.boolean(),
});

export type Method = (typeof METHODS)[number];
export type Step = z.infer<typeof stepShape>;
export type Workflow = z.infer<typeof workflowShape>;
