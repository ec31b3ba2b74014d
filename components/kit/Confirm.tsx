import type { ReactNode } from 'react';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { Words } from '@/components/kit/Words';
import { useAction } from '@/hooks/useAction';

interface ConfirmProps {
  title: string;
  text: string;
  verb: string;
  onConfirm(): unknown;
  onClose(): void;
}

export function Confirm({ title, text, verb, onConfirm, onClose }: ConfirmProps): ReactNode {
  const { run, problem } = useAction();
  async function confirm(): Promise<void> {
    await onConfirm();
    onClose();
  }
  return (
    <Sheet onClose={onClose}>
      <Page title={title} problem={problem} foot={{ label: verb, onPress: () => run(confirm) }}>
        <Words>{text}</Words>
      </Page>
    </Sheet>
  );
}
