import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { type ToastContent, ToastContext } from '@/contexts/ToastContext';

import { Banner } from './Banner';
import { IconButton } from './IconButton';

const TOAST_DURATION_MS = 4000;
const SLIDE_DURATION_MS = 200;
const SLIDE_DISTANCE = 120;

function Toast({ tone, message, onClose }: ToastContent & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(-SLIDE_DISTANCE));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <Animated.View
      style={[styles.toast, { top: insets.top + SPACING.sm, transform: [{ translateY }] }]}
    >
      <Banner
        key={message}
        tone={tone}
        message={message}
        trailing={<IconButton icon="close" label={t('common.dismiss')} onPress={onClose} />}
      />
    </Animated.View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADIUS.button,
    boxShadow: SHADOWS.card,
  },
});
