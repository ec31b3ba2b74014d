import { type ReactNode, useMemo, useState } from 'react';
import { ColumnEditor } from '@/components/design/ColumnEditor';
import { describeColumn } from '@/components/design/columnTypes';
import { Button } from '@/components/kit/Buttons';
import { Hint, Labelled } from '@/components/kit/Labelled';
import { LeaveGuard } from '@/components/kit/LeaveGuard';
import { Notice } from '@/components/kit/Notice';
import { OrderedList } from '@/components/kit/OrderedList';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { TextField } from '@/components/kit/TextField';
import { useDevice } from '@/contexts/device';
import { useEdits } from '@/hooks/useEdits';
import { type Design, isFixed, TOO_MANY_COLUMNS } from '@/store/design';
import type { Table } from '@/store/table';
import type { Column } from '@/types/column';
import { LIMITS } from '@/types/limits';
import { nameProblem } from '@/utils/names';

interface DesignerProps<Saved> {
  title: string;
  initial: Design;
  /** The table that is being changed, if it exists already. */
  table?: Table;
  note?: string;
  save(design: Design): Promise<Saved>;
  onSaved(saved: Saved): void;
}

export function Designer<Saved>({ title, initial, table, note, save, onSaved }: DesignerProps<Saved>): ReactNode {
  const { sealing } = useDevice();
  const {
    value: design,
    change,
    isUnsaved,
    markSaved,
    run,
    problem,
  } = useEdits({ name: initial.name, columns: initial.columns });
  const [opened, setOpened] = useState<Column>();
  const isFull = design.columns.length >= LIMITS.columns;
  const nameError = problem && nameProblem(design.name, LIMITS.tableName);
  // Up to 200 rows, which typing the table's name must not draw again.
  const columnList = useMemo(
    () => (
      <OrderedList
        items={design.columns}
        describe={(column) => ({ key: column.id, title: column.name, detail: describeColumn(column) })}
        onOpen={setOpened}
        onReorder={(columns) => change({ columns })}
      />
    ),
    [design.columns, change],
  );

  async function submit(): Promise<void> {
    const saved = await save(design);
    markSaved();
    onSaved(saved);
  }

  function addColumn(): void {
    setOpened({ id: sealing.newId(), name: '', type: 'text', required: false, sticky: false });
  }

  return (
    <Page
      title={title}
      problem={nameError ? 'Check the name.' : problem}
      action={{ icon: 'check', label: 'Save', onPress: () => run(submit) }}
    >
      <Notice text={note} />
      <TextField
        label="Table name"
        value={design.name}
        error={nameError}
        onChange={(name) => change({ name })}
        autoFocus={!initial.name}
      />
      <Labelled label="Columns">
        {columnList}
        <Button icon="add" label="Add column" disabled={isFull} onPress={addColumn} />
        {isFull && <Hint>{TOO_MANY_COLUMNS}</Hint>}
      </Labelled>
      {opened && (
        <Sheet onClose={() => setOpened(undefined)}>
          <ColumnEditor
            initial={opened}
            columns={design.columns}
            isFixed={isFixed(opened.id, table)}
            onDone={(columns) => {
              change({ columns });
              setOpened(undefined);
            }}
          />
        </Sheet>
      )}
      <LeaveGuard isUnsaved={isUnsaved} />
    </Page>
  );
}
