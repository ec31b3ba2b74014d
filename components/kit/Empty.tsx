import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/kit/Words';
import { SPACE } from '@/utils/theme';

/** A message in the middle of a page, with the buttons for what to do next. */
export function Empty({ title, hint, children }: PropsWithChildren<{ title: string; hint?: string }>): ReactNode {
  return (
    <View style={styles.middle}>
      <Words size="large" centred>
        {title}
      </Words>
      {hint ? (
        <Words tone="grey" centred>
          {hint}
        </Words>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.small, paddingVertical: SPACE.small },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.large },
});
