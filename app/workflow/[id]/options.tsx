import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { deleteWorkflow } from '@/capture/workflowEdits';
import { Confirm } from '@/components/kit/Confirm';
import { Loaded } from '@/components/kit/Loaded';
import { goBack, Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { useServices } from '@/contexts/services';
import { useSnapshot } from '@/hooks/useStored';
import { workflows } from '@/store/definitions';

export default function WorkflowOptionsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useServices();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Loaded title="Workflow" query={useSnapshot([id], () => workflows.read(store, id))}>
      {(workflow) => (
        <Page title={workflow.name}>
          <Row title="Run" onPress={() => router.replace(`/workflow/${id}/run`)} />
          <Row title="Edit" onPress={() => router.replace(`/workflow/${id}/edit`)} />
          <Row title="Records" onPress={() => router.replace(`/table/${workflow.tableId}`)} />
          <Row title="Delete" onPress={() => setDeleting(true)} />
          {isDeleting && (
            <Confirm
              title="Delete workflow"
              text={`This deletes “${workflow.name}” and any unsaved run of it. The records that it made stay.`}
              verb="Delete"
              onConfirm={() => deleteWorkflow(store, workflow).then(goBack)}
              onClose={() => setDeleting(false)}
            />
          )}
        </Page>
      )}
    </Loaded>
  );
}
