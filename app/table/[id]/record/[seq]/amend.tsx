import type { ReactNode } from 'react';
import { openAmendment } from '@/capture/openForm';
import { Loaded } from '@/components/kit/Loaded';
import { RecordForm } from '@/components/records/RecordForm';
import { useDevice } from '@/contexts/device';
import { useRoutedRecord } from '@/hooks/useRouted';
import { useSnapshot } from '@/hooks/useStored';

export default function AmendScreen(): ReactNode {
  const { tableId, seq } = useRoutedRecord();
  const { decimalMark } = useDevice().system;
  const query = useSnapshot([tableId, seq], (store) => openAmendment(store, tableId, seq, decimalMark));
  return (
    <Loaded title="Amend" query={query}>
      {(form) => <RecordForm form={form} />}
    </Loaded>
  );
}
