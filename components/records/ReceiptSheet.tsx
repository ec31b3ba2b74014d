import type { ReactNode } from 'react';
import { Page } from '@/components/kit/Page';
import { QrCode } from '@/components/kit/QrCode';
import { Sheet } from '@/components/kit/Sheet';
import { Words } from '@/components/kit/Words';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useShare } from '@/hooks/useShare';
import type { Receipt } from '@/proof/receipt';
import { writeOutgoingText } from '@/store/outbox';
import { safeStem } from '@/utils/fileNames';

interface ReceiptSheetProps {
  receipt: Receipt;
  tableName: string;
  onClose(): void;
}

export function ReceiptSheet({ receipt, tableName, onClose }: ReceiptSheetProps): ReactNode {
  const { store } = useServices();
  const share = useShare();
  const { run, problem } = useAction();
  const text = JSON.stringify(receipt);

  async function shareFile(): Promise<void> {
    await share(
      await writeOutgoingText(
        store,
        `${safeStem(tableName)} ${receipt.headSeq}.receipt.json`,
        'application/json',
        text,
      ),
    );
  }

  return (
    <Sheet onClose={onClose}>
      <Page
        title="Receipt"
        problem={problem}
        action={{ icon: 'ios-share', label: 'Share as a file', onPress: () => run(shareFile) }}
      >
        <QrCode label="The receipt as a QR code" text={text} />
        <Words>
          “{tableName}” up to record {receipt.headSeq}. It holds no field data. Whoever keeps it can later confirm that
          an export continues this same history.
        </Words>
      </Page>
    </Sheet>
  );
}
