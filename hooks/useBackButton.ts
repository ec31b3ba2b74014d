import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '@/contexts/device';

/** Has Android's back button call `onBack`, when there is one, instead of leaving the screen. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const { system } = useDevice();
  const isTaken = useIsFocused() && onBack !== undefined;
  const onPress = useEffectEvent(() => onBack?.());
  useEffect(() => (isTaken ? system.onBackButton(() => onPress()) : undefined), [system, isTaken]);
}
