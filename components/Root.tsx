import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DeviceContext } from '@/contexts/device';
import type { Device } from '@/device/device';

const routes = require.context('../app');

// Nothing is cached past its screen, so a badge is never shown from an earlier visit.
const queries = { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false } as const;

/** The whole app, on the device that an entry point hands in. */
export function Root({ device }: { device: Device }): ReactNode {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries } }));
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={client}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ExpoRoot context={routes} />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext>
  );
}
