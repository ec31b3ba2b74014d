import type { ReactNode } from 'react';
import { Empty } from '@/components/kit/Empty';
import { Fact } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { messageOf } from '@/utils/errors';

interface TroubleProps {
  title: string;
  advice: string;
  error: unknown;
  onRetry(): unknown;
}

/** Shown in place of the whole app. */
export function Trouble({ title, advice, error, onRetry }: TroubleProps): ReactNode {
  return (
    <Page title="Sealbook" onBack={null} foot={{ label: 'Try again', onPress: onRetry }}>
      <Empty title={title} hint={advice} />
      <Fact label="Details" text={messageOf(error)} />
    </Page>
  );
}
