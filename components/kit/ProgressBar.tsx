import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '@/components/kit/Labelled';
import { usePalette } from '@/contexts/palette';
import { useObserved } from '@/hooks/useObserved';
import type { Progress } from '@/hooks/useWork';

export function ProgressBar({ label, progress }: { label: string; progress: Progress }): ReactNode {
  const { percent } = useObserved(progress);
  const { ink, grey } = usePalette();
  return (
    <Labelled label={`${label}… ${percent}%`}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: grey }]}
      >
        <View style={[styles.done, { backgroundColor: ink, width: `${percent}%` }]} />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  track: { height: 1, justifyContent: 'center' },
  done: { height: 3 },
});
