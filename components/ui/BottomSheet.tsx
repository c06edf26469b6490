import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';

/** Open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay onDismiss={onClose}>
      <Pressable accessible={false} onPress={onClose} style={styles.flexible} />
      <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.flexible}>
            {title}
          </AppText>
          <Button variant="text" label={t('common.done')} onPress={onClose} />
        </View>
        {children}
      </View>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    flexible: { flex: 1 },
    sheet: {
      paddingHorizontal: SPACING.lg,
      borderTopLeftRadius: RADIUS.dialog,
      borderTopRightRadius: RADIUS.dialog,
      backgroundColor: colors.surface,
    },
    header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  }),
);
