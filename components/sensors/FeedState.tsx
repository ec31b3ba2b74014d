import type { ReactNode } from 'react';
import type { FeedStatus } from '@/ble/feed';
import { Notice } from '@/components/kit/Notice';
import { Words } from '@/components/kit/Words';

/** Why a live value is missing or may be old. */
export function FeedState({ status, hasPacket }: { status: FeedStatus; hasPacket: boolean }): ReactNode {
  if (status.state === 'error') return <Notice isProblem text={`${status.reason} Sealbook keeps trying.`} />;
  if (status.state === 'connecting') return <Words tone="grey">Connecting…</Words>;
  return hasPacket ? null : <Words tone="grey">Connected. Waiting for the sensor to send…</Words>;
}
