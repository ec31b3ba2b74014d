import type { ReactNode } from 'react';
import { Mark, type MarkProps } from '@/components/kit/Mark';
import type { VerifyState } from '@/types/record';

const BADGES: Record<VerifyState, MarkProps> = {
  verified: { icon: 'verified', word: 'Verified' },
  notChecked: { icon: 'radio-button-unchecked', word: 'Not checked', tone: 'grey' },
  failed: { icon: 'error-outline', word: 'Failed', tone: 'red' },
};

export function ProofBadge({ state, size }: { state: VerifyState; size?: MarkProps['size'] }): ReactNode {
  return <Mark {...BADGES[state]} size={size} />;
}
