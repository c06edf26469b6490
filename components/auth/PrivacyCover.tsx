import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createStylesHook } from '@/contexts/ThemeContext';
import { useAppStatus } from '@/hooks/useAppStatus';

/**
 * Covers the account while the app is not in front. Without it, the last screen would show between
 * the return to the app and the lock.
 */
export function PrivacyCover(): ReactElement | null {
  const styles = useStyles();
  const appStatus = useAppStatus();
  if (appStatus !== 'inactive' && appStatus !== 'background') return null;

  const cover = (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Image accessible={false} alt="" source={require('@/assets/mark.png')} style={styles.mark} />
    </View>
  );
  // The iOS app switcher's blur covers only the root view. This overlay also covers modals.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.headerBackground,
    },
    mark: { width: 240, height: 240 },
  }),
);
