import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Page } from '@/components/kit/Page';
import { Missing } from '@/store/table';
import { messageOf } from '@/utils/errors';

interface LoadedProps<Data> {
  title: string;
  isTab?: boolean;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Stands in for a page until its data is there, or says why it isn't. */
export function Loaded<Data>({ query, children, ...page }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !error) return children(data);
  return (
    <Page {...page}>
      {error ? (
        <Empty title={error instanceof Missing ? 'Not found' : 'This can’t be opened'} hint={messageOf(error)}>
          {!(error instanceof Missing) && <Button icon="refresh" label="Try again" onPress={refetch} />}
        </Empty>
      ) : (
        <Waiting />
      )}
    </Page>
  );
}

/** Blank at first, so that a quick load doesn't flicker. */
export function Waiting(): ReactNode {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), 300);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <Empty title="Loading…" />;
}
