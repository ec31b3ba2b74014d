import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BigButton, type Command, type IconCommand } from '@/components/kit/Buttons';
import { EdgeSwipe } from '@/components/kit/EdgeSwipe';
import { Notice } from '@/components/kit/Notice';
import { CloseContext, SheetHost } from '@/components/kit/Sheet';
import { TitleBar } from '@/components/kit/TitleBar';
import { usePalette } from '@/contexts/palette';
import { SPACE, TARGET } from '@/utils/theme';

export interface PageProps {
  title: string;
  /** A tab's page has no way back, and the tabs keep it clear of the home bar. */
  isTab?: boolean;
  onBack?: (() => void) | null;
  action?: IconCommand;
  /** Stays under the title, however far the page is scrolled. */
  problem?: string;
  /** Likewise, for news that is not a problem. */
  banner?: ReactNode;
  foot?: Command;
  /** The content fills the page and does its own scrolling. */
  fills?: boolean;
  children?: ReactNode;
}

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Page({ title, isTab, onBack, action, problem, banner, foot, fills, children }: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const closeSheet = use(CloseContext);
  const back = isTab || onBack === null ? null : (onBack ?? closeSheet ?? goBack);
  const frame = {
    backgroundColor: usePalette().ground,
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <SheetHost>
      <View style={[styles.fill, frame]}>
        <TitleBar title={title} onBack={back} action={action} />
        {problem || banner ? (
          <View style={styles.banner}>{problem ? <Notice isProblem text={problem} /> : banner}</View>
        ) : null}
        <View style={styles.fill}>
          {fills ? (
            children
          ) : (
            <KeyboardAwareScrollView
              tabIndex={0}
              bottomOffset={(foot ? 3 : 1.5) * TARGET}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
          )}
          {back && <EdgeSwipe onSwipe={back} />}
        </View>
        {foot && (
          <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor: frame.backgroundColor }}>
            <BigButton {...foot} />
          </KeyboardStickyView>
        )}
      </View>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.small },
  content: {
    flexGrow: 1,
    gap: SPACE.large,
    paddingHorizontal: SPACE.margin,
    paddingTop: SPACE.small,
    paddingBottom: SPACE.large,
  },
});
