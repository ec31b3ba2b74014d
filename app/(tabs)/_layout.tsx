import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { type TabStop, TabStrip } from '@/components/kit/TabStrip';

const STOPS: TabStop[] = [
  { route: 'index', label: 'Databases', icon: 'storage' },
  { route: 'workflows', label: 'Workflows', icon: 'checklist' },
  { route: 'devices', label: 'Devices', icon: 'bluetooth' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

export default function TabsLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabStrip {...bar} stops={STOPS} />} />;
}
