import type { ReactNode } from 'react';
import { Hint } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { useDevice } from '@/contexts/device';

/** What becomes of ingestion on this phone when the app is not in front. */
export function BackgroundNotice(): ReactNode {
  return useDevice().background.continuesWhenHidden ? (
    <Hint>Logging goes on with the screen off, under a notification.</Hint>
  ) : (
    <Notice text="This phone logs only while Sealbook is in front, so the screen stays awake. Logging pauses when you lock it or leave, and resumes when you return." />
  );
}
