import type { ReactNode } from 'react';
import { Fact } from '@/components/kit/Labelled';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { RecordHistory } from '@/components/records/RecordHistory';
import { RecordValues } from '@/components/records/RecordValues';
import { RecordVerdict } from '@/components/records/RecordVerdict';
import { useRoutedRecord } from '@/hooks/useRouted';
import { useStored } from '@/hooks/useStored';
import { readRecord } from '@/store/browse';
import { inGroups } from '@/utils/text';
import { localTime } from '@/utils/time';

export default function RecordDetailScreen(): ReactNode {
  const { tableId, seq } = useRoutedRecord();
  return (
    <Loaded title="Record" query={useStored(['record', tableId, seq], (store) => readRecord(store, tableId, seq))}>
      {(detail) => {
        const { table, record } = detail;
        return (
          <Page title={`Record ${seq}`}>
            <RecordVerdict detail={detail} />
            <RecordHistory detail={detail} />
            {record.voids === null && <RecordValues table={table} record={record} />}
            <Fact label="Sealed" text={localTime(record.createdAt)} />
            <Fact label="Source" text={record.source} />
            <Fact label="Hash" text={inGroups(record.hash, 8)} />
            <Fact label="Previous hash" text={inGroups(record.prevHash, 8)} />
            <Fact label="Signature" text={record.signature} />
            <Fact label="Record id" text={record.id} />
          </Page>
        );
      }}
    </Loaded>
  );
}
