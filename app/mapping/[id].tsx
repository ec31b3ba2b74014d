import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { MappingEditor } from '@/components/sensors/MappingEditor';
import { useSnapshot } from '@/hooks/useStored';
import { readDatabases } from '@/store/databases';
import { mappings } from '@/store/definitions';

export default function MappingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded
      title="Mapping"
      query={useSnapshot([id], (store) => Promise.all([mappings.read(store, id), readDatabases(store)]))}
    >
      {([mapping, databases]) => <MappingEditor initial={mapping} databases={databases} />}
    </Loaded>
  );
}
