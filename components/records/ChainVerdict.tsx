import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Group, Hint } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { Words } from '@/components/kit/Words';
import { ProofBadge } from '@/components/records/ProofBadge';
import { ReceiptSheet } from '@/components/records/ReceiptSheet';
import { StandingNotice } from '@/components/records/StandingNotice';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useSnapshot } from '@/hooks/useStored';
import { explainClock, explainFailure, type Failure } from '@/proof/failure';
import type { Receipt } from '@/proof/receipt';
import { earnsReceipt, issueReceipt } from '@/store/receipts';
import { recordAt } from '@/store/rows';
import type { Table } from '@/store/table';
import type { Verification } from '@/store/verify';
import { plural } from '@/utils/text';

export function ChainVerdict({ verification }: { verification: Verification }): ReactNode {
  const { store } = useServices();
  const { table, failure, pass, clockWentBackAt } = verification;
  const [receipt, setReceipt] = useState<Receipt>();
  const { run, problem } = useAction();
  if (failure) return <Broken table={table} failure={failure} />;
  return (
    <>
      <Group>
        <ProofBadge state={table.standing === 'open' ? 'verified' : 'notChecked'} size="huge" />
        <Words>
          “{table.name}” has {plural(pass.seq, 'record')}. Every link, value, file and signature holds.
        </Words>
      </Group>
      <StandingNotice table={{ ...table, failure, checkedSeq: pass.seq }} />
      {clockWentBackAt !== null && <Notice text={explainClock(clockWentBackAt)} />}
      {earnsReceipt(verification) && (
        <Group>
          <Button
            icon="qr-code"
            label="Show a receipt"
            onPress={() => run(async () => setReceipt(await issueReceipt(store, verification)))}
          />
          <Hint>Give one to someone else, and not even this phone can rewrite these records unnoticed.</Hint>
          <Notice isProblem text={problem} />
        </Group>
      )}
      {receipt && <ReceiptSheet receipt={receipt} tableName={table.name} onClose={() => setReceipt(undefined)} />}
    </>
  );
}

function Broken({ table, failure }: { table: Table; failure: Failure }): ReactNode {
  const { seq, reason } = failure;
  const { data: isStored } = useSnapshot(
    [seq],
    async ({ db }) => seq !== null && (await recordAt(db, table.id, seq)) !== undefined,
  );
  return (
    <>
      <Group>
        <ProofBadge state="failed" size="huge" />
        <Words>{explainFailure(failure)}</Words>
        <Hint>Reason: {reason}</Hint>
        {isStored && (
          <Button
            icon="arrow-forward"
            label={`Open record ${seq}`}
            onPress={() => router.navigate(`/table/${table.id}/record/${seq}`)}
          />
        )}
      </Group>
      <Words tone="grey">
        This is the first fault in “{table.name}”, and there may be more. An export keeps everything as it is now, and
        names the fault.
      </Words>
      <StandingNotice table={{ ...table, failure }} />
    </>
  );
}
