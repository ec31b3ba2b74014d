import { useDevice } from '@/contexts/device';
import type { OutgoingFile } from '@/store/outbox';

export function useShare(): (file: OutgoingFile) => Promise<void> {
  const { files, system } = useDevice();
  return async ({ path, name, mime }) => system.share({ uri: await files.uriOf(path), name, mime });
}
