import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/kit/Buttons';
import { Tap } from '@/components/kit/Tap';
import { Words } from '@/components/kit/Words';
import { SPACE } from '@/utils/theme';

interface RowProps {
  title: string;
  detail?: string;
  size?: 'row' | 'large';
  onPress(): unknown;
  disabled?: boolean;
  onOptions?(): void;
  /** Shown under the detail. */
  children?: ReactNode;
}

export function Row({ title, detail, size = 'row', onOptions, children, ...tap }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Tap {...tap} style={styles.main}>
        <Words size={size}>{title}</Words>
        {detail ? (
          <Words size="small" tone="grey">
            {detail}
          </Words>
        ) : null}
        {children}
      </Tap>
      {onOptions && (
        <View style={styles.options}>
          <IconButton icon="more-horiz" tone="grey" label={`Options for ${title}`} onPress={onOptions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', gap: 2 },
  options: { marginRight: -SPACE.medium },
});
