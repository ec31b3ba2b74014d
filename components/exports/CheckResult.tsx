import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Group, Labelled } from '@/components/kit/Labelled';
import { Mark, type MarkProps } from '@/components/kit/Mark';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Words } from '@/components/kit/Words';
import { useDevice } from '@/contexts/device';
import { useServices } from '@/contexts/services';
import { membersOf } from '@/export/archive';
import { checkExport } from '@/export/check';
import { newReport, type Verdict } from '@/export/report';
import type { Trust } from '@/export/trust';
import { describeReport } from '@/export/wording';
import { useWork } from '@/hooks/useWork';
import { fingerprintOf } from '@/proof/keys';
import { loadKeys } from '@/store/keys';
import { closing } from '@/utils/bytes';
import { messageOf } from '@/utils/errors';

const LOOKS: Record<Verdict, Omit<MarkProps, 'word'>> = {
  verified: { icon: 'verified' },
  unconfirmed: { icon: 'help-outline' },
  failed: { icon: 'error-outline', tone: 'red' },
  unreadable: { icon: 'error-outline', tone: 'red' },
};

interface CheckResultProps extends PropsWithChildren {
  uri: string;
  trust: Trust;
  onCancel(): void;
}

/** Checks an export, and again whenever a key or a receipt is added. Its children follow the verdict. */
export function CheckResult({ uri, trust, onCancel, children }: CheckResultProps): ReactNode {
  const { store } = useServices();
  const { files, checking } = useDevice();
  const { query, progress } = useWork([uri, trust], async (work) => {
    const [ownKey, ...earlierKeys] = [...((await loadKeys(store))?.checkers.keys() ?? [])].map(fingerprintOf);
    const request = { ...work, ...trust, checking, ownKey, earlierKeys };
    return closing(await files.openPicked(uri), (source) => checkExport(() => membersOf(source), request));
  });

  const report = query.error ? newReport('unreadable', [messageOf(query.error)]) : query.data;
  if (!report) {
    return (
      <Group>
        <ProgressBar label="Checking" progress={progress} />
        <Button icon="close" label="Cancel" onPress={onCancel} />
      </Group>
    );
  }
  const [verdict, ...sections] = describeReport(report);
  const paragraphs = (lines: string[] = []): ReactNode =>
    lines.map((line, index) => (
      <Words key={index} selectable>
        {line}
      </Words>
    ));
  return (
    <>
      <Group>
        <Mark {...LOOKS[report.verdict]} word={verdict?.heading ?? ''} size="huge" />
        {paragraphs(verdict?.lines)}
      </Group>
      {report.verdict !== 'unreadable' && children}
      {sections.map(({ heading, lines }, index) => (
        <Labelled key={index} label={heading}>
          {paragraphs(lines)}
        </Labelled>
      ))}
    </>
  );
}
