import { useActionSheet } from '@expo/react-native-action-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useTheme } from '@/contexts/ThemeContext';

export interface MenuAction {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** Returns a function that opens the platform's action sheet with `actions` and Cancel. */
export function useActionMenu(): (title: string, actions: MenuAction[]) => void {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { showActionSheetWithOptions } = useActionSheet();
  const { nativeControls } = useDependencies().device;
  const isOpenRef = useRef(false);
  // The iOS sheet would stay above the lock screen. Dismissing a closed sheet logs a warning.
  useEffect(
    () => () => {
      if (isOpenRef.current) nativeControls.dismissActionSheet();
    },
    [nativeControls],
  );

  return (title, actions) => {
    Keyboard.dismiss();
    isOpenRef.current = true;
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(({ label }) => label), t('common.cancel')],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ isDestructive }, index) =>
          isDestructive ? [index] : [],
        ),
        userInterfaceStyle: colorScheme,
        // The remaining options style the sheet that Android shows.
        destructiveColor: colors.error,
        textStyle: { ...TYPOGRAPHY.body, color: colors.textPrimary },
        titleTextStyle: { ...TYPOGRAPHY.label, color: colors.textSecondary },
        containerStyle: {
          paddingBottom: insets.bottom,
          borderTopLeftRadius: RADIUS.dialog,
          borderTopRightRadius: RADIUS.dialog,
          backgroundColor: colors.surface,
        },
      },
      (selectedIndex = actions.length) => {
        isOpenRef.current = false;
        actions[selectedIndex]?.onPress();
      },
    );
  };
}
