import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Fact, Group } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { goBack, Page } from '@/components/kit/Page';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Words } from '@/components/kit/Words';
import { useServices } from '@/contexts/services';
import { type ExportRequest, writeExport } from '@/export/write';
import { useAction } from '@/hooks/useAction';
import { useShare } from '@/hooks/useShare';
import { useWork } from '@/hooks/useWork';
import { explainFailure } from '@/proof/failure';
import { messageOf } from '@/utils/errors';
import { plural } from '@/utils/text';

/** Writes an export and hands it to the share sheet. Leaving cancels it. */
export function Exporting({ request, onClose }: { request: ExportRequest; onClose(): void }): ReactNode {
  const { store } = useServices();
  const share = useShare();
  const sharing = useAction();
  const { query, progress } = useWork([request], async (work) => {
    const written = await writeExport(store, request, work);
    void sharing.run(() => share(written.file));
    return written;
  });

  if (query.error) {
    return (
      <Page title="Not exported" problem={messageOf(query.error)} foot={{ label: 'Try again', onPress: query.refetch }}>
        <Words>No file was left behind, and your records are untouched.</Words>
      </Page>
    );
  }
  if (!query.data) {
    return (
      <Page title="Exporting" foot={{ label: 'Cancel', onPress: onClose }}>
        <ProgressBar label="Verifying and writing" progress={progress} />
      </Page>
    );
  }
  const { file, recordCount, broken } = query.data;
  return (
    <Page title="Export written" problem={sharing.problem} foot={{ label: 'Done', onPress: goBack }}>
      <Fact label={plural(recordCount, 'record')} text={file.name} />
      {broken.map(({ name, failure }) => (
        <Notice
          key={name}
          isProblem
          text={`“${name}” failed verification. ${explainFailure(failure)} All that it holds was exported, and the export says that it is broken.`}
        />
      ))}
      <Group>
        <Words tone="grey">Sealbook can’t tell whether the share sheet sent the file. Make sure that it arrived.</Words>
        <Button icon="ios-share" label="Share again" onPress={() => sharing.run(() => share(file))} />
      </Group>
    </Page>
  );
}
