import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportForm } from '@/components/exports/ExportForm';
import { Loaded } from '@/components/kit/Loaded';
import { useStored } from '@/hooks/useStored';
import { readDatabases } from '@/store/databases';

export default function ExportScreen(): ReactNode {
  const { of } = useLocalSearchParams<{ of?: string }>();
  return (
    <Loaded title="Export" query={useStored(['databases'], readDatabases)}>
      {(databases) => <ExportForm databases={databases} initial={of} />}
    </Loaded>
  );
}
