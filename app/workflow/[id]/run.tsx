import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { openRun } from '@/capture/openForm';
import { Loaded } from '@/components/kit/Loaded';
import { RunPage } from '@/components/workflows/RunPage';
import { useDevice } from '@/contexts/device';
import { useSnapshot } from '@/hooks/useStored';

export default function RunWorkflowScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { decimalMark } = useDevice().system;
  const query = useSnapshot([id], (store) => openRun(store, id, decimalMark));
  return (
    <Loaded title="Workflow" query={query}>
      {(run) => <RunPage run={run} />}
    </Loaded>
  );
}
