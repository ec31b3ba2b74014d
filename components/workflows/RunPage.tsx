import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Run } from '@/capture/run';
import { Field, type StepManner } from '@/components/fields/Field';
import { Button } from '@/components/kit/Buttons';
import { Hint } from '@/components/kit/Labelled';
import { goBack, Page } from '@/components/kit/Page';
import { Words } from '@/components/kit/Words';
import { DraftNotice } from '@/components/records/DraftNotice';
import { summaryOf } from '@/components/records/summary';
import { LatestReading } from '@/components/workflows/LatestReading';
import { useDevice } from '@/contexts/device';
import { useAction } from '@/hooks/useAction';
import { useBackButton } from '@/hooks/useBackButton';
import { useObserved } from '@/hooks/useObserved';
import { useStored } from '@/hooks/useStored';
import { readRecord } from '@/store/browse';
import type { SealedRecord } from '@/types/record';
import { SPACE } from '@/utils/theme';

export function RunPage({ run }: { run: Run }): ReactNode {
  const { system } = useDevice();
  const { steps, kept, index, furthest, savedCount, lastSaved } = useObserved(run);
  const { form, workflow, step } = run;
  const navigation = useNavigation();
  const action = useAction();
  const back = index > 0 ? () => run.back() : undefined;
  useBackButton(back);

  function next(): Promise<void> {
    return action.run(async () => {
      if (!(await run.advance())) return;
      system.haptic('success');
      if (!workflow.repeat) goBack();
    });
  }

  const manner: StepManner = {
    method: step.method,
    startsItself: index === furthest && !run.hasCapture,
    isRepeat: run.isRepeat,
    onSubmit: next,
    onCaptured(cell) {
      if (cell) run.noteCapture(cell);
      // A large file can finish copying after the user has moved on or left.
      if (run.step === step && navigation.isFocused()) void next();
    },
  };

  return (
    <Page
      key={`${savedCount} ${step.columnId}`}
      title={workflow.name}
      onBack={back}
      action={{ icon: 'close', label: 'Leave the run', onPress: goBack }}
      problem={action.problem}
      banner={lastSaved && <JustSaved run={run} record={lastSaved} />}
      foot={{ label: index === steps.length - 1 ? 'Save' : 'Next', onPress: next }}
    >
      <DraftNotice form={form} onDiscard={() => run.startOver()} />
      <Words role="heading" aria-level={2}>
        Step {index + 1} of {steps.length}: {step.column.name}
      </Words>
      {step.method === 'ble-latest' && (
        <LatestReading run={run} column={step.column} mappingId={step.mappingId} onTaken={next} />
      )}
      <Field form={form} column={step.column} step={manner} />
      {index === 0 && kept.length > 0 && <Words tone="grey">Kept from the last record</Words>}
      {index === 0 && kept.map(({ column }) => <Field key={column.id} form={form} column={column} />)}
    </Page>
  );
}

function JustSaved({ run, record }: { run: Run; record: SealedRecord }): ReactNode {
  const { tableId, seq } = record;
  const { data } = useStored(['record', tableId, seq], (store) => readRecord(store, tableId, seq));
  const isVoided = data?.status === 'voided';
  return (
    <View style={styles.saved}>
      <View style={styles.words} role="status" accessible>
        <Hint>
          {run.state.savedCount} saved · #{seq}
          {isVoided ? ' is voided' : ''}
        </Hint>
        <Words numberOfLines={1}>{summaryOf(record, run.form.plan.table.columns)}</Words>
      </View>
      {!isVoided && (
        <Button icon="block" label="Void" onPress={() => router.navigate(`/table/${tableId}/record/${seq}/void`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  saved: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium },
  words: { flex: 1 },
});
