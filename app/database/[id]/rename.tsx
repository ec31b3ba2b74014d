import type { ReactNode } from 'react';
import { Loaded } from '@/components/kit/Loaded';
import { NamePage } from '@/components/kit/NamePage';
import { goBack } from '@/components/kit/Page';
import { useServices } from '@/contexts/services';
import { useRoutedDatabase } from '@/hooks/useRouted';
import { renameDatabase } from '@/store/databases';

export default function RenameDatabaseScreen(): ReactNode {
  const { store } = useServices();
  return (
    <Loaded title="Rename database" query={useRoutedDatabase()}>
      {({ id, name }) => (
        <NamePage
          title="Rename database"
          initial={name}
          onSave={(typed) => renameDatabase(store, id, typed).then(goBack)}
        />
      )}
    </Loaded>
  );
}
