import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usualStep } from '@/capture/workflow';
import { Loaded } from '@/components/kit/Loaded';
import { findTable } from '@/components/TableChoice';
import { WorkflowEditor } from '@/components/workflows/WorkflowEditor';
import { useSnapshot } from '@/hooks/useStored';
import { readDatabases } from '@/store/databases';

export default function NewWorkflowScreen(): ReactNode {
  const { tableId } = useLocalSearchParams<{ tableId?: string }>();
  const query = useSnapshot([tableId], async (store) => {
    const databases = await readDatabases(store);
    const table = findTable(databases, tableId);
    const steps = table?.columns.map(usualStep) ?? [];
    return {
      databases,
      initial: { id: store.device.sealing.newId(), tableId: table?.id ?? '', name: '', steps, repeat: false },
    };
  });
  return (
    <Loaded title="New workflow" query={query}>
      {(loaded) => <WorkflowEditor title="New workflow" {...loaded} />}
    </Loaded>
  );
}
