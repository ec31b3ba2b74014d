import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { usePalette } from '@/contexts/palette';
import { SPACE } from '@/utils/theme';

export interface TabStop {
  route: string;
  label: string;
  icon: GlyphName;
}

export function TabStrip({ stops, state, navigation, insets }: BottomTabBarProps & { stops: TabStop[] }): ReactNode {
  const { ground, ink } = usePalette();
  const current = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.strip, { backgroundColor: ground, paddingBottom: insets.bottom }]}>
      {stops.map(({ route, label, icon }) => (
        <Tap
          key={route}
          role="tab"
          aria-label={label}
          aria-selected={route === current}
          onPress={() => navigation.navigate(route)}
          style={styles.stop}
        >
          <Glyph name={icon} size={36} tone={route === current ? 'ink' : 'grey'} />
          {route === current && <View style={[styles.underline, { backgroundColor: ink }]} />}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACE.small },
  underline: { position: 'absolute', left: SPACE.large, right: SPACE.large, bottom: SPACE.small, height: 2 },
  stop: { paddingHorizontal: SPACE.medium, paddingVertical: 14 },
});
