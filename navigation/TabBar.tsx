import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import type { TabParamList } from './TabNavigator';

const ADD_BUTTON_INDEX = 2;

/** iOS has no trait for `tablist` or `tab`. Its own `tabbar` is not a valid role on Android. */
const TAB_BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

const ICONS_BY_TAB: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Taxes: 'description',
  Card: 'credit-card',
  Credit: 'account-balance',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  const tabs = state.routes.map((route, tabIndex) => {
    const name = route.name as keyof TabParamList;
    const isSelected = tabIndex === state.index;
    const color = isSelected ? 'primary' : 'textTertiary';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        aria-label={t(`home.tabs.${name}`)}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon name={ICONS_BY_TAB[name]} color={color} />
        </View>
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {t(`home.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View
      {...TAB_BAR_ROLE_PROPS}
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}
    >
      {tabs.slice(0, ADD_BUTTON_INDEX)}
      <Touchable
        aria-label={t('capture.form.title')}
        onPress={() => navigation.navigate('CaptureItem')}
        style={styles.addButton}
      >
        <Icon name="add" size={32} color="onAccent" />
      </Touchable>
      {tabs.slice(ADD_BUTTON_INDEX)}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2 },
    indicator: {
      paddingHorizontal: 14,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.card,
      overflow: 'hidden',
    },
    selectedIndicator: { backgroundColor: colors.primaryTint },
    addButton: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      marginHorizontal: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.primary,
    },
  }),
);
