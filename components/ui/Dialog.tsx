import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconCircle, type IconName } from './Icon';
import { ModalOverlay } from './ModalOverlay';

interface DialogProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Stacked in order, so the main action comes first. */
  actions: ButtonProps[];
  /** Handles Android's back key and VoiceOver's escape gesture. */
  onDismiss(): void;
}

/** Open while it is mounted. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  actions,
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay
      onDismiss={onDismiss}
      style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <IconCircle name={icon} tone={tone} size={72} />
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </View>
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    overlay: { alignItems: 'center', justifyContent: 'center' },
    dialog: {
      width: '85%',
      maxWidth: 350,
      flexShrink: 1,
      marginVertical: SPACING.lg,
      borderRadius: RADIUS.dialog,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.dialog,
    },
    content: { gap: SPACING.xl, padding: SPACING.xxl },
    header: { alignItems: 'center', gap: SPACING.md },
    actions: { gap: SPACING.sm },
  }),
);
