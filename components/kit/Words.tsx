import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/contexts/palette';
import { FONT, type Tone, TYPE } from '@/utils/theme';

interface WordsProps extends TextProps {
  size?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function Words({ size = 'body', tone = 'ink', centred, style, ...text }: WordsProps): ReactNode {
  const fontSize = TYPE[size];
  const look = {
    minWidth: 0,
    fontFamily: FONT,
    fontSize,
    lineHeight: Math.round(fontSize * 1.3),
    color: usePalette()[tone],
  };
  return <Text {...text} style={[look, centred && { textAlign: 'center' }, style]} />;
}
