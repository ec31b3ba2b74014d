import type { ReactNode } from 'react';
import { Page } from '@/components/kit/Page';
import { TextField } from '@/components/kit/TextField';
import { useEdits } from '@/hooks/useEdits';

interface NamePageProps {
  title: string;
  initial?: string;
  onSave(name: string): Promise<unknown>;
}

export function NamePage({ title, initial = '', onSave }: NamePageProps): ReactNode {
  const {
    value: { name },
    change,
    run,
    problem,
  } = useEdits({ name: initial });
  const save = (): Promise<void> => run(() => onSave(name));
  return (
    <Page title={title} action={{ icon: 'check', label: 'Save', onPress: save }}>
      <TextField
        label="Name"
        value={name}
        onChange={(typed) => change({ name: typed })}
        onSubmit={save}
        error={problem}
        autoFocus
      />
    </Page>
  );
}
