import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { openNewRecord } from '@/capture/openForm';
import { Loaded } from '@/components/kit/Loaded';
import { RecordForm } from '@/components/records/RecordForm';
import { useDevice } from '@/contexts/device';
import { useSnapshot } from '@/hooks/useStored';

export default function NewRecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { decimalMark } = useDevice().system;
  return (
    <Loaded title="New record" query={useSnapshot([id], (store) => openNewRecord(store, id, decimalMark))}>
      {(form) => <RecordForm form={form} />}
    </Loaded>
  );
}
