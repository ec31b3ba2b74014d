import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Waiting } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { TextField } from '@/components/kit/TextField';
import { RecordRow } from '@/components/records/RecordRow';
import { RecordsHeader } from '@/components/records/RecordsHeader';
import { RunButton } from '@/components/workflows/RunButton';
import { useRecordPages } from '@/hooks/useRecordPages';
import type { ShownRecord } from '@/store/browse';
import type { Table } from '@/store/table';
import { messageOf } from '@/utils/errors';
import { SPACE } from '@/utils/theme';

const SCROLLED_PAST = 240;

// Tampered rows can share a seq.
function keyOf({ record, failure }: ShownRecord, index: number): string {
  return failure ? `row ${index}` : `${record.seq}`;
}

export function RecordList({ table }: { table: Table }): ReactNode {
  const [filter, setFilter] = useState('');
  const { query, records, setScrolled } = useRecordPages(table.id, filter);
  const isOpen = table.standing === 'open';
  const add = { icon: 'add', label: 'New record', onPress: () => router.navigate(`/table/${table.id}/add`) } as const;
  const renderRow = useCallback(
    ({ item }: { item: ShownRecord }) => <RecordRow tableId={table.id} columns={table.columns} shown={item} />,
    [table.id, table.columns],
  );

  function nothing(): ReactNode {
    if (query.isError) return null;
    if (query.isPending || query.isPlaceholderData) return <Waiting />;
    if (filter.trim()) return <Empty title="No record matches" hint="Try fewer letters, or clear the filter." />;
    return (
      <Empty title="No records" hint={isOpen ? 'Each one is sealed as you save it.' : undefined}>
        {isOpen && <Button {...add} />}
        {isOpen && <RunButton tableId={table.id} />}
      </Empty>
    );
  }

  function changeFilter(text: string): void {
    setScrolled(false);
    setFilter(text);
  }

  return (
    <Page
      fills
      title={table.name}
      action={isOpen ? add : undefined}
      problem={query.error ? messageOf(query.error) : undefined}
    >
      <FlashList
        data={query.isError ? [] : records}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListHeaderComponent={
          <RecordsHeader table={table} isDrawn={!query.isPending}>
            {table.newestSeq > 0 && (
              <TextField
                label="Filter"
                placeholder="Any text or number"
                keypad="code"
                value={filter}
                onChange={changeFilter}
              />
            )}
          </RecordsHeader>
        }
        ListEmptyComponent={<View style={styles.nothing}>{nothing()}</View>}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > SCROLLED_PAST)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.large },
  nothing: { minHeight: 280 },
});
