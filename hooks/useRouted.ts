// The thing that a route's `[id]` names.

import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useStored } from '@/hooks/useStored';
import { type Database, readDatabase } from '@/store/databases';
import { readTable, type Table } from '@/store/table';

export function useRoutedDatabase(): UseQueryResult<Database> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useStored(['database', id], (store) => readDatabase(store, id));
}

export function useTable(id: string): UseQueryResult<Table> {
  return useStored(['table', id], (store) => readTable(store, id));
}

export function useRoutedTable(): UseQueryResult<Table> {
  return useTable(useLocalSearchParams<{ id: string }>().id);
}

export function useRoutedRecord(): { tableId: string; seq: number } {
  const { id, seq } = useLocalSearchParams<{ id: string; seq: string }>();
  return { tableId: id, seq: Number(seq) };
}
