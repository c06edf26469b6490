import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import { subscribeToBlockedSubmit } from '@/hooks/useForm';
import type { RefreshProps } from '@/hooks/useRefresh';

import { createFieldScroller, FieldScrollerContext } from './fieldScroller';
import { ScreenHeader } from './ScreenHeader';

/** The height of one field. With large text, a footer that would leave less scrolls instead. */
const MIN_BODY_HEIGHT = 80;

interface ScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The header, safe areas and keyboard avoidance. Its child is a `ScrollContent` or a list. */
export function Screen({
  title,
  headerActions,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader title={title} hasBackButton={!isTabScreen} actions={headerActions} />
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          keyboardShouldPersistTaps="handled"
          style={styles.footer}
          contentContainerStyle={[
            styles.footerContent,
            { paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          {footer}
        </ScrollView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/**
 * Scrolling content with the screen's gutter and a gap between its children. It scrolls to the
 * focused field, and to the first invalid field after a blocked submit.
 */
export function ScrollContent({
  refresh,
  children,
}: PropsWithChildren<{ refresh?: RefreshProps }>): ReactElement {
  const styles = useStyles();
  const [scroller] = useState(createFieldScroller);
  useEffect(() => subscribeToBlockedSubmit(scroller.revealFirstInvalidField), [scroller]);
  return (
    <ScrollView
      ref={(scrollView) => scroller.setScrollView(scrollView)}
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scroller.setScrollOffset(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => scroller.setViewportHeight(nativeEvent.layout.height)}
    >
      <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1, minHeight: MIN_BODY_HEIGHT },
    footer: {
      flexGrow: 0,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  }),
);
