import { type ReactNode, useEffect, useState } from 'react';
import type { Form } from '@/capture/form';
import { Button } from '@/components/kit/Buttons';
import { Confirm } from '@/components/kit/Confirm';
import { Notice } from '@/components/kit/Notice';
import { StandingNotice } from '@/components/records/StandingNotice';
import { useDevice } from '@/contexts/device';
import { useObserved } from '@/hooks/useObserved';
import { useTable } from '@/hooks/useRouted';

/** Where a form's draft and table stand. It also writes the draft when the form or the app is left. */
export function DraftNotice({ form, onDiscard }: { form: Form; onDiscard(): Promise<void> }): ReactNode {
  const { system } = useDevice();
  const { wasRestored, draftProblem } = useObserved(form);
  const { data: table } = useTable(form.plan.table.id);
  const [isAsking, setAsking] = useState(false);
  useEffect(() => {
    const stop = system.onVisibilityChange(() => void form.flush());
    return () => {
      stop();
      void form.flush();
    };
  }, [system, form]);

  return (
    <>
      {table && <StandingNotice table={table} />}
      {draftProblem && (
        <Notice
          isProblem
          text={`${draftProblem} Until then, what you entered is kept only while Sealbook stays open.`}
        />
      )}
      {wasRestored && (
        <Notice icon="edit-note" text="This is your unsaved draft.">
          <Button icon="delete-outline" label="Discard draft" onPress={() => setAsking(true)} />
        </Notice>
      )}
      {isAsking && (
        <Confirm
          title="Discard draft"
          text="What you entered here will be removed. Saved records are not affected."
          verb="Discard"
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
