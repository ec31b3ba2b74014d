import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/kit/Buttons';
import { Group, Hint } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { ProofBadge } from '@/components/records/ProofBadge';
import { StandingNotice } from '@/components/records/StandingNotice';
import { useServices } from '@/contexts/services';
import { useGiveWay } from '@/hooks/useGiveWay';
import { useWork } from '@/hooks/useWork';
import { explainFailure } from '@/proof/failure';
import { readRecord, type RecordDetail } from '@/store/browse';
import { verifyRecord } from '@/store/verify';
import type { VerifyState } from '@/types/record';
import { messageOf } from '@/utils/errors';
import { localTime } from '@/utils/time';

/** Checks a record, files and all, when it is opened and whenever Verify is pressed. */
export function RecordVerdict({ detail }: { detail: RecordDetail }): ReactNode {
  const { store } = useServices();
  const { table, record, status } = detail;
  const giveWay = useGiveWay();
  const { query, progress } = useWork([table.id, record.seq, table.standing], async (work) => {
    await verifyRecord(store, table.id, record.seq, { ...work, giveWay });
    return (await readRecord(store, table.id, record.seq)).verifyState;
  });
  const route = `/table/${table.id}/record/${record.seq}`;
  const failure = detail.failure ?? table.failure;

  // Verified takes both this check and the record as it is drawn now.
  const hasPassed = query.isSuccess && !query.isFetching && query.data === 'verified';
  const state: VerifyState = detail.verifyState === 'verified' && !hasPassed ? 'notChecked' : detail.verifyState;

  return (
    <Group>
      <ProofBadge state={state} size="huge" />
      {query.isFetching && <ProgressBar label="Checking" progress={progress} />}
      {state === 'verified' && <Hint>Checked {localTime(new Date(query.dataUpdatedAt).toISOString())}</Hint>}
      {failure && (
        <Notice
          isProblem
          text={`${failure.seq === record.seq ? '' : 'This table fails elsewhere. '}${explainFailure(failure)}`}
        />
      )}
      {failure && <Hint>Reason: {failure.reason}</Hint>}
      {query.error && table.standing !== 'unavailable' && <Notice isProblem text={messageOf(query.error)} />}
      <ButtonRow>
        <Button icon="refresh" label="Verify" onPress={query.refetch} />
        {status === 'current' && table.standing === 'open' && !detail.failure && (
          <>
            <Button icon="edit" label="Amend" onPress={() => router.navigate(`${route}/amend`)} />
            <Button icon="block" label="Void" onPress={() => router.navigate(`${route}/void`)} />
          </>
        )}
      </ButtonRow>
      <StandingNotice table={table} />
    </Group>
  );
}
