import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack, Page } from '@/components/kit/Page';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { ChainVerdict } from '@/components/records/ChainVerdict';
import { useServices } from '@/contexts/services';
import { useWork } from '@/hooks/useWork';
import { verifyAll } from '@/store/verify';
import { messageOf } from '@/utils/errors';

export default function VerifyAllScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useServices();
  const { query, progress } = useWork([id], (work) => verifyAll(store, id, work));

  if (query.isFetching) {
    return (
      <Page title="Verify All" foot={{ label: 'Cancel', onPress: goBack }}>
        <ProgressBar label="Checking every record" progress={progress} />
      </Page>
    );
  }
  return (
    <Page
      title="Verify All"
      action={{ icon: 'refresh', label: 'Verify again', onPress: query.refetch }}
      problem={query.error ? messageOf(query.error) : undefined}
    >
      {query.isSuccess && <ChainVerdict verification={query.data} />}
    </Page>
  );
}
