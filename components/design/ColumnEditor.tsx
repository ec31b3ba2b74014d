import { type ReactNode, useState } from 'react';
import { TYPE_WORDS } from '@/components/design/columnTypes';
import { Button } from '@/components/kit/Buttons';
import { Choice } from '@/components/kit/Choice';
import { Fact, Group, Hint } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { TextField } from '@/components/kit/TextField';
import { Toggle } from '@/components/kit/Toggle';
import { useBackButton } from '@/hooks/useBackButton';
import { columnNameProblem } from '@/store/design';
import { type Column, COLUMN_TYPES } from '@/types/column';

const TYPE_OPTIONS = COLUMN_TYPES.map((value) => ({ value, ...TYPE_WORDS[value] }));

interface ColumnEditorProps {
  initial: Column;
  columns: Column[];
  isFixed: boolean;
  onDone(columns: Column[]): void;
}

export function ColumnEditor({ initial, columns, isFixed, onDone }: ColumnEditorProps): ReactNode {
  const [column, setColumn] = useState(initial);
  const [error, setError] = useState<string>();
  const isNew = !columns.includes(initial);
  const change = (part: Partial<Column>): void => setColumn({ ...column, ...part });

  function finish(): void {
    const problem = columnNameProblem(column, columns);
    setError(problem);
    if (!problem) onDone(isNew ? [...columns, column] : columns.map((other) => (other === initial ? column : other)));
  }

  // Going back keeps what was entered, since the design itself can still be discarded.
  const back = column !== initial && column.name.trim() ? finish : undefined;
  useBackButton(back);

  return (
    <Page
      onBack={back}
      title={isNew ? 'New column' : 'Column'}
      action={{ icon: 'check', label: 'Done', onPress: finish }}
    >
      <TextField
        label="Column name"
        value={column.name}
        onChange={(name) => change({ name })}
        error={error}
        autoFocus={isNew}
      />
      {isFixed ? (
        <Group>
          <Fact label="Type" text={TYPE_WORDS[column.type].title} />
          <Hint>The table has records, so this column can’t be deleted or given another type.</Hint>
        </Group>
      ) : (
        <Choice label="Type" options={TYPE_OPTIONS} value={column.type} onChange={(type) => change({ type })} />
      )}
      <Toggle
        label="Required"
        hint="A new record can’t be saved without it"
        isOn={column.required}
        onChange={(required) => change({ required })}
      />
      <Toggle
        label="Sticky"
        hint="Keeps its value when you repeat"
        isOn={column.sticky}
        onChange={(sticky) => change({ sticky })}
      />
      {!isNew && !isFixed && (
        <Button
          icon="delete-outline"
          label="Delete column"
          onPress={() => onDone(columns.filter((other) => other !== initial))}
        />
      )}
    </Page>
  );
}
