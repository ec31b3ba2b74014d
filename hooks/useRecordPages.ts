import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useRef } from 'react';
import { useServices } from '@/contexts/services';
import { STORED } from '@/hooks/useStored';
import { listRecords, type RecordPage, type ShownRecord } from '@/store/browse';

export interface RecordPages {
  query: UseInfiniteQueryResult<InfiniteData<RecordPage>>;
  records: ShownRecord[];
  /** While the list is scrolled down it takes in no newer records, so that a sensor can't push rows from under the finger. */
  setScrolled(isScrolled: boolean): void;
}

export function useRecordPages(tableId: string, filter: string): RecordPages {
  const { store } = useServices();
  const top = useRef<number>(undefined);
  const query = useInfiniteQuery({
    queryKey: [STORED, 'records', tableId, filter],
    queryFn: ({ pageParam, signal }) => listRecords(store, tableId, { filter, from: pageParam || top.current, signal }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  const records = useMemo(() => query.data?.pages.flatMap((page) => page.records) ?? [], [query.data]);

  function setScrolled(isScrolled: boolean): void {
    if (isScrolled) {
      top.current ??= records[0]?.record.seq;
    } else if (top.current !== undefined) {
      top.current = undefined;
      void query.refetch();
    }
  }

  return { query, records, setScrolled };
}
