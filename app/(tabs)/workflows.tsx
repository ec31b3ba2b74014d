import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { useTable } from '@/hooks/useRouted';
import { useStored } from '@/hooks/useStored';
import { workflows } from '@/store/definitions';
import type { Workflow } from '@/types/workflow';
import { plural } from '@/utils/text';

const create = (): void => router.navigate('/workflow/new');

export default function WorkflowsScreen(): ReactNode {
  return (
    <Loaded isTab title="Workflows" query={useStored(['workflows'], workflows.list)}>
      {(all) => (
        <Page isTab title="Workflows" action={{ icon: 'add', label: 'New workflow', onPress: create }}>
          {all.length === 0 && (
            <Empty
              title="No workflows yet"
              hint="A workflow fills a record step by step, and starts each scan by itself."
            >
              <Button icon="add" label="Create" onPress={create} />
            </Empty>
          )}
          {all.map((workflow) => (
            <WorkflowRow key={workflow.id} workflow={workflow} />
          ))}
        </Page>
      )}
    </Loaded>
  );
}

function WorkflowRow({ workflow: { id, name, tableId, steps, repeat } }: { workflow: Workflow }): ReactNode {
  const { data: table } = useTable(tableId);
  return (
    <Row
      title={name}
      detail={[table?.name, plural(steps.length, 'step'), repeat && 'repeats'].filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/workflow/${id}/run`)}
      onOptions={() => router.navigate(`/workflow/${id}/options`)}
    />
  );
}
