import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Startup } from '@/components/Startup';
import { Trouble } from '@/components/Trouble';

export const unstable_settings = { anchor: '(tabs)' };

// Pages have their own edge swipe, which can stop to ask about unsaved changes.
const SCREEN_OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: false } as const;

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Trouble
      title="Something went wrong"
      advice="Saved records and drafts are not affected."
      error={error}
      onRetry={retry}
    />
  );
}

export default function AppLayout(): ReactNode {
  return (
    <Startup>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </Startup>
  );
}
