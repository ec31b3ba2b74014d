import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NamePage } from '@/components/kit/NamePage';
import { useServices } from '@/contexts/services';
import { createDatabase } from '@/store/databases';

export default function NewDatabaseScreen(): ReactNode {
  const { store } = useServices();
  return (
    <NamePage
      title="New database"
      onSave={async (name) => router.replace(`/database/${await createDatabase(store, name)}`)}
    />
  );
}
