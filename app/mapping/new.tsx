import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { newReading } from '@/ble/mappingForm';
import { Loaded } from '@/components/kit/Loaded';
import { MappingEditor } from '@/components/sensors/MappingEditor';
import { useSnapshot } from '@/hooks/useStored';
import { readDatabases } from '@/store/databases';
import type { Mapping } from '@/types/mapping';

export default function NewMappingScreen(): ReactNode {
  const {
    deviceId = '',
    deviceName = '',
    serviceUuid = '',
    characteristicUuid = '',
    mode,
  } = useLocalSearchParams<Record<string, string>>();
  const query = useSnapshot([deviceId, characteristicUuid], async (store) => {
    const initial: Mapping = {
      id: store.device.sealing.newId(),
      tableId: '',
      deviceId,
      deviceName,
      serviceUuid,
      characteristicUuid,
      mode: mode === 'poll' ? 'poll' : 'notify',
      pollSec: 10,
      readings: [newReading(characteristicUuid)],
      constants: {},
      minIntervalMs: 0,
      wake: null,
    };
    return { initial, databases: await readDatabases(store) };
  });
  return (
    <Loaded title="Mapping" query={query}>
      {(loaded) => <MappingEditor isNew {...loaded} />}
    </Loaded>
  );
}
