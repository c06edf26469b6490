import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { ScrollContent } from '@/components/ui/Screen';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { BrandHeader } from './BrandHeader';

interface AuthLayoutProps {
  title: string;
  message?: string;
  footer?: ReactNode;
  onBack?(): void;
}

/** The logo above a card: the frame of the signed-out and locked screens. */
export function AuthLayout({
  title,
  message,
  footer,
  onBack,
  children,
}: PropsWithChildren<AuthLayoutProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollContent>
          {onBack && (
            <View style={styles.back}>
              <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
            </View>
          )}
          <View style={styles.content}>
            <BrandHeader />
            <Panel style={styles.card}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message ? <AppText color="textSecondary">{message}</AppText> : null}
              {children}
            </Panel>
            {footer}
          </View>
        </ScrollContent>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    back: { position: 'absolute', top: SPACING.xs, left: SPACING.xs, zIndex: 1 },
    content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
    card: { padding: SPACING.xl, borderRadius: RADIUS.dialog },
  }),
);
