import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useDevice } from '@/contexts/device';
import { TARGET } from '@/utils/theme';

interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be pressed: big enough for a thumb, dimmed under it, and felt. */
export function Tap({ onPress, style, ...pressable }: TapProps): ReactNode {
  const { system } = useDevice();
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [styles.target, style, (pressed || pressable.disabled) && styles.dimmed]}
      onPress={() => {
        system.haptic('press');
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, flexDirection: 'row', alignItems: 'center' },
  dimmed: { opacity: 0.4 },
});
