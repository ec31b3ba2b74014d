import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Words } from '@/components/kit/Words';
import { type Tone, TYPE } from '@/utils/theme';

export interface MarkProps {
  icon: GlyphName;
  word: string;
  tone?: Tone;
  size?: 'small' | 'body' | 'huge';
}

/** A state, always as a word with an icon and never as a colour alone. */
export function Mark({ icon, word, tone, size = 'small' }: MarkProps): ReactNode {
  return (
    <View style={[styles.mark, { gap: TYPE[size] / 3 }]}>
      <Glyph name={icon} size={TYPE[size] + 2} tone={tone} />
      <Words size={size} tone={tone} style={styles.word}>
        {word}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center' },
  word: { flexShrink: 1 },
});
