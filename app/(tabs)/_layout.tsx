import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { Layer } from '@/components/kit/Sheet';
import { type TabStop, TabStrip } from '@/components/kit/TabStrip';

const STOPS: TabStop[] = [
  { route: 'index', label: 'Databases', icon: 'storage' },
  { route: 'workflows', label: 'Workflows', icon: 'checklist' },
  { route: 'devices', label: 'Devices', icon: 'bluetooth' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

function Scene({ children }: PropsWithChildren): ReactNode {
  return <Layer isCovered={!useIsFocused()}>{children}</Layer>;
}

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(bar) => <TabStrip {...bar} stops={STOPS} />}
    />
  );
}
