import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Buttons';
import { Notice } from '@/components/kit/Notice';
import type { AccessControl } from '@/hooks/useAccess';

interface AccessNoticeProps {
  access: AccessControl;
  /** What the user can do without the capability. */
  instead?: string;
}

export function AccessNotice({ access, instead = '' }: AccessNoticeProps): ReactNode {
  const { state, obstacle, problem } = access;
  if (problem) return <Notice isProblem text={`${problem} ${instead}`.trim()} />;
  return (
    <Notice text={obstacle && `${obstacle} ${instead}`.trim()}>
      {state === 'denied' && <Button icon="refresh" label="Ask again" onPress={access.askAgain} />}
      {state !== 'noHardware' && <Button icon="open-in-new" label="Open settings" onPress={access.openSettings} />}
    </Notice>
  );
}
