import { type ReactNode, useEffect, useState } from 'react';
import { CheckResult } from '@/components/exports/CheckResult';
import { TrustInputs } from '@/components/exports/TrustInputs';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Hint } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { useDevice } from '@/contexts/device';
import type { PickedFile } from '@/device/media';
import { NO_TRUST } from '@/export/trust';
import { useAction } from '@/hooks/useAction';

export default function CheckExportScreen(): ReactNode {
  const { files, pickers } = useDevice();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [trust, setTrust] = useState(NO_TRUST);
  const { run, problem } = useAction();
  useEffect(() => () => void (file && files.discardPicked(file.uri)), [files, file]);

  function pick(): Promise<void> {
    return run(async () => {
      const picked = await pickers.pickFile('*/*');
      if (!picked) return;
      // Another export's key or receipt would fail an honest file.
      setTrust(NO_TRUST);
      setFile(picked);
    });
  }

  return (
    <Page
      title="Check an export"
      problem={problem}
      action={file ? { icon: 'folder-open', label: 'Pick another file', onPress: pick } : undefined}
    >
      {file ? (
        <>
          <Hint>{file.name}</Hint>
          <CheckResult uri={file.uri} trust={trust} onCancel={() => setFile(null)}>
            <TrustInputs trust={trust} onChange={setTrust} />
          </CheckResult>
        </>
      ) : (
        <Empty
          title="Has anything changed?"
          hint="Pick a Sealbook export, a .json or .zip file. It is checked on this phone, and nothing is imported."
        >
          <Button icon="folder-open" label="Pick a file" onPress={pick} />
        </Empty>
      )}
    </Page>
  );
}
