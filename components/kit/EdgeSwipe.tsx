import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '@/utils/theme';

const FAR_ENOUGH = 72;

/** A strip in the left margin from which a swipe goes back. */
export function EdgeSwipe({ onSwipe }: { onSwipe(): void }): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && translationX > FAR_ENOUGH) onSwipe();
    });
  return (
    <GestureDetector gesture={pan}>
      <View style={styles.strip} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, top: 0, bottom: 0, width: SPACE.medium },
});
