import { cellsToAmend } from '@/capture/amendment';
import { Form, type FormPlan } from '@/capture/form';
import type { DecimalMark } from '@/capture/numbers';
import { Run } from '@/capture/run';
import { defaultsOf, planRun } from '@/capture/workflow';
import { workflows } from '@/store/definitions';
import { readDraft } from '@/store/drafts';
import type { Store } from '@/store/store';
import { readTable } from '@/store/table';
import { Refusal } from '@/utils/errors';

async function open(store: Store, plan: FormPlan): Promise<Form> {
  return new Form(store, plan, await store.formQueue(() => readDraft(store, plan.table.id, plan.slot)));
}

export async function openNewRecord(store: Store, tableId: string, mark: DecimalMark): Promise<Form> {
  const table = await readTable(store, tableId);
  return open(store, { table, mark, slot: 'new', source: 'manual', columns: table.columns, blank: () => ({}) });
}

export async function openAmendment(store: Store, tableId: string, seq: number, mark: DecimalMark): Promise<Form> {
  const table = await readTable(store, tableId);
  const cells = await cellsToAmend(store, table, seq);
  const { columns } = table;
  return open(store, { table, mark, slot: `amend:${seq}`, source: 'manual', columns, blank: () => cells, amends: seq });
}

export async function openRun(store: Store, workflowId: string, mark: DecimalMark): Promise<Run> {
  const workflow = await workflows.read(store, workflowId);
  const table = await readTable(store, workflow.tableId);
  const steps = planRun(workflow, table.columns);
  if (steps.length === 0) throw new Refusal('The columns of this workflow were deleted. Edit it to add steps.');
  // A kept sensor reading would be an old one that nobody accepted.
  const columns = steps.map(({ column, method }) => (method === 'ble-latest' ? { ...column, sticky: false } : column));
  const plan = { table, mark, columns, blank: () => defaultsOf(steps) };
  return new Run(await open(store, { ...plan, slot: `workflow:${workflowId}`, source: 'workflow' }), workflow, steps);
}
