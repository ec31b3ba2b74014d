import { drawingSVG, qrcode } from '@bwip-js/react-native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { LIGHT, SPACE } from '@/utils/theme';

/** Always dark on light, since many scanners can't read the reverse. */
export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  const drawing = useMemo(() => qrcode({ bcid: 'qrcode', text }, drawingSVG()), [text]);
  return (
    <View role="img" aria-label={label} accessible style={styles.paper}>
      <SvgXml xml={drawing} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { width: '100%', aspectRatio: 1, padding: SPACE.medium, backgroundColor: LIGHT.ground },
});
