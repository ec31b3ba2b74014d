import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Page } from '@/components/kit/Page';

export default function NotFoundScreen(): ReactNode {
  return (
    <Page title="Not found">
      <Empty title="There is no such screen" hint="The link may be mistyped or out of date.">
        <Button icon="storage" label="Go to Databases" onPress={() => router.dismissTo('/')} />
      </Empty>
    </Page>
  );
}
