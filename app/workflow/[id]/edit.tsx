import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { WorkflowEditor } from '@/components/workflows/WorkflowEditor';
import { useSnapshot } from '@/hooks/useStored';
import { readDatabases } from '@/store/databases';
import { workflows } from '@/store/definitions';

export default function EditWorkflowScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSnapshot([id], async (store) => ({
    initial: await workflows.read(store, id),
    databases: await readDatabases(store),
  }));
  return (
    <Loaded title="Edit workflow" query={query}>
      {(loaded) => <WorkflowEditor title="Edit workflow" {...loaded} />}
    </Loaded>
  );
}
