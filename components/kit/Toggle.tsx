import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/kit/Labelled';
import { Tap } from '@/components/kit/Tap';
import { Words } from '@/components/kit/Words';
import { usePalette } from '@/contexts/palette';
import { SPACE } from '@/utils/theme';

interface ToggleProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, hint, isOn, onChange }: ToggleProps): ReactNode {
  const { ink, grey, ground } = usePalette();
  const colour = isOn ? ink : grey;
  return (
    <Tap role="switch" aria-checked={isOn} aria-label={label} onPress={() => onChange(!isOn)} style={styles.row}>
      <View style={[styles.track, { backgroundColor: colour, alignItems: isOn ? 'flex-end' : 'flex-start' }]}>
        <View style={[styles.knob, { borderColor: colour, backgroundColor: isOn ? ink : ground }]} />
      </View>
      <View style={styles.words}>
        <Words size="large">{label}</Words>
        {hint ? <Hint>{hint}</Hint> : null}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.medium },
  track: { width: 32, height: 2, justifyContent: 'center' },
  knob: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
  words: { flex: 1 },
});
