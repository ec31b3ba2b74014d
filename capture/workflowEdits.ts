import { workflows } from '@/store/definitions';
import { holdDraft, writeDraft } from '@/store/drafts';
import type { Store } from '@/store/store';
import { LIMITS } from '@/types/limits';
import type { Workflow } from '@/types/workflow';
import { Refusal } from '@/utils/errors';
import { acceptName } from '@/utils/names';

/** Throws a Refusal when the workflow breaks a rule. */
export async function saveWorkflow(store: Store, workflow: Workflow): Promise<void> {
  const name = acceptName(workflow.name, LIMITS.workflowName);
  if (!workflow.tableId) throw new Refusal('Choose a table.');
  if (workflow.steps.length === 0) throw new Refusal('Add at least one step.');
  const before = (await workflows.list(store)).find(({ id }) => id === workflow.id);
  await workflows.save(store, { ...workflow, name });
  if (before && before.tableId !== workflow.tableId) await dropRun(store, before);
}

export async function deleteWorkflow(store: Store, workflow: Workflow): Promise<void> {
  await dropRun(store, workflow);
  await workflows.remove(store, workflow.id);
}

async function dropRun(store: Store, { id, tableId }: Workflow): Promise<void> {
  await writeDraft(store, tableId, `workflow:${id}`, null);
  holdDraft(store, tableId, `workflow:${id}`, null);
}
