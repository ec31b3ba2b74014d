import { type ReactNode, useState } from 'react';
import { Page } from '@/components/kit/Page';
import { TextField } from '@/components/kit/TextField';
import { useAction } from '@/hooks/useAction';

interface NamePageProps {
  title: string;
  initial?: string;
  onSave(name: string): Promise<unknown>;
}

export function NamePage({ title, initial = '', onSave }: NamePageProps): ReactNode {
  const [name, setName] = useState(initial);
  const { run, problem } = useAction();
  const save = (): Promise<void> => run(() => onSave(name));
  return (
    <Page title={title} action={{ icon: 'check', label: 'Save', onPress: save }}>
      <TextField label="Name" value={name} onChange={setName} onSubmit={save} error={problem} autoFocus />
    </Page>
  );
}
