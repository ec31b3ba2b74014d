import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/kit/Notice';
import { Words } from '@/components/kit/Words';
import { SPACE } from '@/utils/theme';

/** Things that belong together, closer than a page sets its parts. */
export function Group({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

export function Labelled({ label, error, children }: PropsWithChildren<{ label: string; error?: string }>): ReactNode {
  return (
    <Group>
      <Words size="small" tone="grey">
        {label}
      </Words>
      {children}
      <Notice isProblem text={error} />
    </Group>
  );
}

export function Fact({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Labelled label={label}>
      <Words selectable>{text}</Words>
    </Labelled>
  );
}

export function Hint({ children }: PropsWithChildren): ReactNode {
  return (
    <Words size="small" tone="grey">
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.tiny },
});
