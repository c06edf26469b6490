import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { RefreshProps } from '@/hooks/useRefresh';

import { ScreenHeader } from './ScreenHeader';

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
        <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen's gutter and a gap between its children. */
export function ScrollContent({
  refresh,
  children,
}: PropsWithChildren<{ refresh?: RefreshProps }>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  }),
);
