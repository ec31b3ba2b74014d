import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Nearby } from '@/components/sensors/Nearby';

export default function NearbyScreen(): ReactNode {
  return <Nearby onPick={(device) => router.navigate({ pathname: '/peripheral', params: { ...device } })} />;
}
