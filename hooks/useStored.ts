import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import { useServices } from '@/contexts/services';
import type { Store } from '@/store/store';

/** The first part of the key of every query that follows the store. */
export const STORED = 'stored';

const STREAM_REFRESH_MS = 700;

/** Reads from the store, and again whenever it changes while this screen is in front. */
export function useStored<Data>(key: unknown[], read: (store: Store) => Promise<Data>): UseQueryResult<Data> {
  const { store } = useServices();
  return useQuery({ queryKey: [STORED, ...key], queryFn: () => read(store), enabled: useIsFocused() });
}

/** Reads once, for a screen that edits its own copy. */
export function useSnapshot<Data>(key: unknown[], read: (store: Store) => Promise<Data>): UseQueryResult<Data> {
  const { store } = useServices();
  return useQuery({ queryKey: [useId(), ...key], queryFn: () => read(store), staleTime: Infinity });
}

export function refreshOnChange(store: Store, client: QueryClient): () => void {
  let rest: ReturnType<typeof setTimeout> | undefined;
  let isBehind = false;

  function followStream(): void {
    rest = undefined;
    if (!isBehind) return;
    // A read that is under way is left to finish, or a fast sensor would starve it. It may be stale, so another follows.
    isBehind = client.isFetching({ queryKey: [STORED] }) > 0;
    void client.invalidateQueries({ queryKey: [STORED] }, { cancelRefetch: false });
    rest = setTimeout(followStream, STREAM_REFRESH_MS);
  }

  const unsubscribe = store.changes.subscribe((kind) => {
    if (kind === 'edit') return void client.invalidateQueries({ queryKey: [STORED] });
    isBehind = true;
    if (!rest) followStream();
  });
  return () => {
    clearTimeout(rest);
    unsubscribe();
  };
}
