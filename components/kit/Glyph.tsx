import { MaterialIcons, type MaterialIconsIconName } from '@react-native-vector-icons/material-icons';
import type { ReactNode } from 'react';
import { usePalette } from '@/contexts/palette';
import type { Tone } from '@/utils/theme';

export type GlyphName = MaterialIconsIconName;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

/** Screen readers skip it, so whatever holds it has the label. */
export function Glyph({ name, size = 24, tone = 'ink' }: GlyphProps): ReactNode {
  return <MaterialIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
