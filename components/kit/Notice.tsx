import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ButtonRow } from '@/components/kit/Buttons';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Words } from '@/components/kit/Words';
import { SPACE } from '@/utils/theme';

interface NoticeProps {
  /** Without one, nothing is drawn. */
  text: string | null | undefined;
  isProblem?: boolean;
  icon?: GlyphName;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ text, isProblem, icon, children }: NoticeProps): ReactNode {
  useEffect(() => {
    if (text && isProblem) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isProblem]);
  if (!text) return null;
  const tone = isProblem ? 'red' : 'ink';
  return (
    <View>
      <View style={styles.line} role={isProblem ? 'alert' : 'status'} accessible>
        <Glyph name={icon ?? (isProblem ? 'error-outline' : 'info-outline')} size={20} tone={tone} />
        <Words tone={tone} style={styles.text}>
          {text}
        </Words>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.small },
  text: { flex: 1 },
});
