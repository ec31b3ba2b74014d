import { type ReactNode, useState } from 'react';
import { type Form, REASON } from '@/capture/form';
import { Field } from '@/components/fields/Field';
import { Hint } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { goBack, Page } from '@/components/kit/Page';
import { Toggle } from '@/components/kit/Toggle';
import { DraftNotice } from '@/components/records/DraftNotice';
import { useDevice } from '@/contexts/device';
import { useAction } from '@/hooks/useAction';
import { useObserved } from '@/hooks/useObserved';
import type { Column } from '@/types/column';

const REASON_FIELD: Column = { id: REASON, name: 'Reason (optional)', type: 'text', required: false, sticky: false };

export function RecordForm({ form }: { form: Form }): ReactNode {
  const { system } = useDevice();
  const { columns, amends } = form.plan;
  const { errors, draft } = useObserved(form);
  const [repeats, setRepeats] = useState(false);
  const [savedSeq, setSavedSeq] = useState<number>();
  const { run, problem } = useAction();
  const sticky = columns.flatMap((column) => (column.sticky ? column.name : [])).join(', ');
  const [firstAtFault, ...others] = columns.filter(({ id }) => errors[id]);
  const reminder =
    firstAtFault && `Check “${firstAtFault.name}”${others.length > 0 ? ` and ${others.length} more` : ''}.`;

  async function save(): Promise<void> {
    const record = await form.save(repeats);
    if (!record) return;
    system.haptic('success');
    if (repeats) setSavedSeq(record.seq);
    else goBack();
  }

  return (
    <Page
      // A new page for each record starts at the top.
      key={savedSeq}
      title={amends === undefined ? 'New record' : `Amend record ${amends}`}
      action={{ icon: 'check', label: 'Save', onPress: () => run(save) }}
      problem={problem ?? reminder}
      banner={savedSeq !== undefined && !draft.touched && <Notice icon="check" text={`Record ${savedSeq} is saved.`} />}
    >
      <DraftNotice form={form} onDiscard={() => form.discard()} />
      {amends !== undefined && <Hint>Saving adds a new record. Record {amends} stays, marked as amended.</Hint>}
      {columns.map((column) => (
        <Field key={column.id} form={form} column={column} />
      ))}
      {amends === undefined ? (
        <Toggle
          label="Repeat"
          hint={`Stay here after saving${sticky && `, and keep ${sticky}`}`}
          isOn={repeats}
          onChange={setRepeats}
        />
      ) : (
        <Field form={form} column={REASON_FIELD} />
      )}
    </Page>
  );
}
