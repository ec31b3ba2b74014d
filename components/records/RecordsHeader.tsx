import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, IconButton } from '@/components/kit/Buttons';
import { Hint } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { DraftLinks } from '@/components/records/DraftLinks';
import { StandingNotice } from '@/components/records/StandingNotice';
import { RunButton } from '@/components/workflows/RunButton';
import { useBackgroundCheck } from '@/hooks/useBackgroundCheck';
import { explainFailure } from '@/proof/failure';
import type { Table } from '@/store/table';
import { needsCheck } from '@/store/verify';
import { plural } from '@/utils/text';
import { SPACE } from '@/utils/theme';

/** What stands above a table's records. It keeps the table checked once `isDrawn`. */
export function RecordsHeader({
  table,
  isDrawn,
  children,
}: PropsWithChildren<{ table: Table; isDrawn: boolean }>): ReactNode {
  const { id, failure, recordCount, standing } = table;
  const { progress, problem } = useBackgroundCheck(id, isDrawn);
  const isChecking = recordCount > 0 && table.checkedSeq === null && needsCheck(table) && !problem;
  return (
    <View style={styles.header}>
      <View style={styles.count}>
        <View style={styles.grow}>
          {isChecking ? (
            <ProgressBar label={`Checking ${plural(recordCount, 'record')}`} progress={progress} />
          ) : (
            <Hint>{plural(recordCount, 'record')}</Hint>
          )}
        </View>
        <IconButton
          icon="more-horiz"
          tone="grey"
          label="Table options"
          onPress={() => router.navigate(`/table/${id}/options`)}
        />
      </View>
      <Notice isProblem text={failure ? explainFailure(failure) : problem} />
      <StandingNotice table={table} />
      <ButtonRow>
        {standing === 'open' && <DraftLinks tableId={id} />}
        {standing === 'open' && recordCount > 0 && <RunButton tableId={id} />}
        {(recordCount > 0 || failure) && (
          <Button icon="rule" label="Verify All" onPress={() => router.navigate(`/table/${id}/verify`)} />
        )}
      </ButtonRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.small, paddingBottom: SPACE.small },
  count: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.medium, marginBottom: -SPACE.small },
  grow: { flex: 1 },
});
