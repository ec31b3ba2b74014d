import { type ReactNode, useState } from 'react';
import { Button, ButtonRow } from '@/components/kit/Buttons';
import { Labelled } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { QrCode } from '@/components/kit/QrCode';
import { Sheet } from '@/components/kit/Sheet';
import { Words } from '@/components/kit/Words';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useShare } from '@/hooks/useShare';
import { useStored } from '@/hooks/useStored';
import { fingerprintOf, toPem } from '@/proof/keys';
import { requireKeys } from '@/store/keys';
import { writeOutgoingText } from '@/store/outbox';
import { messageOf } from '@/utils/errors';

const LABEL = 'Device key fingerprint';

/** The public half of the phone's key, in the forms that an auditor can take away. */
export function DeviceKey(): ReactNode {
  const { store } = useServices();
  const { data: publicKey, error, refetch } = useStored(['key'], async () => (await requireKeys(store)).publicKey);
  const [showsCode, setShowsCode] = useState(false);
  const share = useShare();
  const { run, problem } = useAction();

  if (!publicKey) {
    return (
      <Labelled label={LABEL} error={error ? messageOf(error) : undefined}>
        {error && <Button icon="refresh" label="Try again" onPress={refetch} />}
      </Labelled>
    );
  }
  const fingerprint = fingerprintOf(publicKey);
  const inTwoLines = `${fingerprint.slice(0, 19)}\n${fingerprint.slice(20)}`;
  const shareKey = async (): Promise<void> =>
    share(
      await writeOutgoingText(
        store,
        `sealbook-${fingerprint.slice(0, 4)}.pem`,
        'application/x-pem-file',
        toPem(publicKey),
      ),
    );

  return (
    <Labelled label={LABEL} error={problem}>
      <Words size="large" selectable>
        {inTwoLines}
      </Words>
      <ButtonRow>
        <Button icon="qr-code" label="QR code" onPress={() => setShowsCode(true)} />
        <Button icon="ios-share" label="Export public key" onPress={() => run(shareKey)} />
      </ButtonRow>
      {showsCode && (
        <Sheet onClose={() => setShowsCode(false)}>
          <Page title="Fingerprint">
            <QrCode label="The fingerprint as a QR code" text={fingerprint} />
            <Words size="large" centred selectable>
              {inTwoLines}
            </Words>
            <Words tone="grey" centred>
              An auditor needs this to confirm that an export came from this phone. It is not a secret.
            </Words>
          </Page>
        </Sheet>
      )}
    </Labelled>
  );
}
