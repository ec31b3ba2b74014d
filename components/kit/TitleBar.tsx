import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type IconCommand } from '@/components/kit/Buttons';
import { Words } from '@/components/kit/Words';
import { SPACE, TARGET } from '@/utils/theme';

interface TitleBarProps {
  title: string;
  onBack: (() => void) | null;
  action?: IconCommand;
}

export function TitleBar({ title, onBack, action }: TitleBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon="arrow-back-ios-new" size={24} label="Back" onPress={onBack} />}
      </View>
      <Words role="heading" size="large" centred numberOfLines={1} style={styles.title}>
        {title}
      </Words>
      <View style={styles.side}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12, paddingVertical: SPACE.tiny },
  side: { width: TARGET, height: TARGET },
  title: { flex: 1 },
});
