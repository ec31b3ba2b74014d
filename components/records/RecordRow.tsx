import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/kit/Labelled';
import { Mark } from '@/components/kit/Mark';
import { Tap } from '@/components/kit/Tap';
import { Words } from '@/components/kit/Words';
import { ProofBadge } from '@/components/records/ProofBadge';
import { summaryOf } from '@/components/records/summary';
import type { ShownRecord } from '@/store/browse';
import type { Column } from '@/types/column';
import { SPACE } from '@/utils/theme';
import { localTime } from '@/utils/time';

interface RecordRowProps {
  tableId: string;
  columns: Column[];
  shown: ShownRecord;
}

export const RecordRow = memo(function RecordRow({ tableId, columns, shown }: RecordRowProps): ReactNode {
  const { record, status, verifyState } = shown;
  return (
    <Tap style={styles.row} onPress={() => router.navigate(`/table/${tableId}/record/${record.seq}`)}>
      <Words
        size="large"
        numberOfLines={2}
        tone={status === 'current' ? 'ink' : 'grey'}
        style={status === 'voided' && styles.struck}
      >
        {summaryOf(record, columns)}
      </Words>
      <View style={styles.facts}>
        <Hint>
          #{record.seq} · {localTime(record.createdAt)}
        </Hint>
        <ProofBadge state={verifyState} />
      </View>
      {status === 'amended' && <Mark icon="edit" tone="grey" word={`Amended by #${shown.correctedBy}`} />}
      {status === 'voided' && <Mark icon="block" tone="grey" word={`Voided by #${shown.correctedBy}`} />}
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: 2, paddingVertical: 12 },
  struck: { textDecorationLine: 'line-through' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.small },
});
