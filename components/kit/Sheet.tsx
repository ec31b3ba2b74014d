// A page laid over another, for a choice or a capture whose result goes straight back to the component that asked.

import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';

const HostContext = createContext<(id: string, sheet: ReactNode) => void>(() => undefined);

/** How the sheet that a page is in gets closed. Null for a page that is a route. */
export const CloseContext = createContext<(() => void) | null>(null);

/** Keeps screen readers and the keyboard out of what something else covers. */
export function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return (
    <View style={styles.under} collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }}>
      {children}
    </View>
  );
}

export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheets, setSheets] = useState<Record<string, ReactNode>>({});
  const show = useCallback((id: string, sheet: ReactNode) => {
    setSheets((shown) => Object.fromEntries(Object.entries({ ...shown, [id]: sheet }).filter(([, node]) => node)));
  }, []);
  const isCovered = Object.keys(sheets).length > 0;
  return (
    <HostContext value={show}>
      <Layer isCovered={isCovered}>{children}</Layer>
      {Object.entries(sheets).map(([id, sheet]) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          {sheet}
        </View>
      ))}
    </HostContext>
  );
}

/** Goes anywhere inside a Page, and holds a Page of its own. */
export function Sheet({ onClose, children }: PropsWithChildren<{ onClose(): void }>): ReactNode {
  const id = useId();
  const show = use(HostContext);
  useBackButton(onClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => show(id, <CloseContext value={onClose}>{children}</CloseContext>));
  useEffect(() => () => show(id, null), [show, id]);
  return null;
}

const styles = StyleSheet.create({
  under: { flex: 1 },
});
