import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header is pinned, so a larger title would leave no space above the keyboard. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface ScreenHeaderProps {
  title: string;
  hasBackButton: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {hasBackButton && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText
        role="heading"
        variant={hasBackButton ? 'heading' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={[styles.title, !hasBackButton && styles.tabTitle]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: colors.surface,
    },
    title: { flex: 1, marginHorizontal: SPACING.xs, marginVertical: SPACING.lg },
    tabTitle: { marginHorizontal: SPACING.md, marginVertical: 14 },
  }),
);
