import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { Words } from '@/components/kit/Words';
import { SPACE, type Tone } from '@/utils/theme';

export interface Command {
  label: string;
  onPress(): unknown;
  disabled?: boolean;
}

export interface IconCommand extends Command {
  icon: GlyphName;
}

export function Button({ icon, label, ...tap }: IconCommand): ReactNode {
  return (
    <Tap {...tap} style={styles.button}>
      <Glyph name={icon} size={20} />
      <Words style={styles.label}>{label}</Words>
    </Tap>
  );
}

export function IconButton({
  icon,
  label,
  size = 28,
  tone,
  ...tap
}: IconCommand & { size?: number; tone?: Tone }): ReactNode {
  return (
    <Tap {...tap} aria-label={label} style={styles.centred}>
      <Glyph name={icon} size={size} tone={tone} />
    </Tap>
  );
}

/** A screen's one big action, for its foot. */
export function BigButton({ label, ...tap }: Command): ReactNode {
  return (
    <Tap {...tap} style={[styles.centred, styles.big]}>
      <Words size="huge" centred style={styles.capitals}>
        {label}
      </Words>
    </Tap>
  );
}

export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { gap: SPACE.small, alignSelf: 'flex-start', maxWidth: '100%' },
  label: { flexShrink: 1 },
  centred: { justifyContent: 'center' },
  big: { paddingVertical: SPACE.medium },
  capitals: { textTransform: 'uppercase', flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.large },
});
