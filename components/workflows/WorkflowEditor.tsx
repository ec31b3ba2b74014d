import { type ReactNode, useState } from 'react';
import { METHOD_NAMES, type RunStep, stepsOf, usualStep } from '@/capture/workflow';
import { saveWorkflow } from '@/capture/workflowEdits';
import { describeColumn } from '@/components/design/columnTypes';
import { Button } from '@/components/kit/Buttons';
import { ChoiceSheet } from '@/components/kit/Choice';
import { Hint, Labelled } from '@/components/kit/Labelled';
import { LeaveGuard } from '@/components/kit/LeaveGuard';
import { OrderedList } from '@/components/kit/OrderedList';
import { goBack, Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { TextField } from '@/components/kit/TextField';
import { Toggle } from '@/components/kit/Toggle';
import { findTable, TableChoice } from '@/components/TableChoice';
import { StepEditor } from '@/components/workflows/StepEditor';
import { useDevice } from '@/contexts/device';
import { useServices } from '@/contexts/services';
import { useAccess } from '@/hooks/useAccess';
import { useEdits } from '@/hooks/useEdits';
import type { Database } from '@/store/databases';
import { LIMITS } from '@/types/limits';
import type { Step, Workflow } from '@/types/workflow';
import { nameProblem } from '@/utils/names';

interface WorkflowEditorProps {
  title: string;
  initial: Workflow;
  databases: Database[];
}

function describeStep({ column, method, default: preset }: RunStep): { key: string; title: string; detail: string } {
  const detail = [METHOD_NAMES[method], preset !== null && 'has a default', column.sticky && 'sticky']
    .filter(Boolean)
    .join(' · ');
  return { key: column.id, title: column.name, detail };
}

export function WorkflowEditor({ title, initial, databases }: WorkflowEditorProps): ReactNode {
  const { store } = useServices();
  const hasNfc = useAccess(useDevice().nfc.access).state !== 'noHardware';
  const { value: workflow, change, isUnsaved, markSaved, run, problem } = useEdits(initial);
  const [opened, setOpened] = useState<RunStep | 'adding'>();
  const table = findTable(databases, workflow.tableId);
  const steps = stepsOf(workflow, table?.columns ?? [], hasNfc);
  const unused = table?.columns.filter((column) => !steps.some((step) => step.column === column)) ?? [];
  const close = (): void => setOpened(undefined);
  const nameError = problem && nameProblem(workflow.name, LIMITS.workflowName);

  async function save(): Promise<void> {
    await saveWorkflow(store, { ...workflow, steps });
    markSaved();
    goBack();
  }

  function replace(old: Step, next: Step | null): void {
    change({ steps: steps.flatMap((step) => (step.columnId === old.columnId ? (next ?? []) : step)) });
    close();
  }

  return (
    <Page
      title={title}
      problem={nameError ? 'Check the name.' : problem}
      action={{ icon: 'check', label: 'Save', onPress: () => run(save) }}
    >
      <TextField label="Workflow name" value={workflow.name} error={nameError} onChange={(name) => change({ name })} />
      <TableChoice
        databases={databases}
        table={table}
        onChange={({ id, columns }) => change({ tableId: id, steps: columns.map(usualStep) })}
      />
      <Toggle
        label="Repeat"
        hint="Start the next record after each save"
        isOn={workflow.repeat}
        onChange={(repeat) => change({ repeat })}
      />
      {table && (
        <Labelled label="Steps">
          <OrderedList
            items={steps}
            describe={describeStep}
            onOpen={setOpened}
            onReorder={(moved) => change({ steps: moved })}
          />
          {unused.length > 0 && <Button icon="add" label="Add step" onPress={() => setOpened('adding')} />}
          {unused.some(({ required }) => required) && (
            <Hint>A run asks at its end for required columns that have no step.</Hint>
          )}
        </Labelled>
      )}
      {opened === 'adding' && (
        <ChoiceSheet
          label="Add step"
          options={unused.map((column) => ({ value: column, title: column.name, detail: describeColumn(column) }))}
          onChange={(column) => change({ steps: [...steps, usualStep(column)] })}
          onClose={close}
        />
      )}
      {typeof opened === 'object' && (
        <Sheet onClose={close}>
          <StepEditor step={opened} hasNfc={hasNfc} onDone={(next) => replace(opened, next)} />
        </Sheet>
      )}
      <LeaveGuard isUnsaved={isUnsaved} />
    </Page>
  );
}
