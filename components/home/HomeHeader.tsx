import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useProfile } from '@/hooks/useProfile';
import type { RefreshProps } from '@/hooks/useRefresh';

import { CardTile } from './CardTile';

export function HomeHeader({ refresh }: { refresh: RefreshProps }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { user } = useUserServices();
  const profile = useProfile().data;
  return (
    <View style={styles.header}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.identity}>
        <Touchable
          aria-label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.avatar}
        >
          <Icon name="manage-accounts" size={28} color="onHeader" />
        </Touchable>
        <View style={styles.greeting}>
          <AppText variant="secondary" color="onHeader">
            {t('home.greeting')}
          </AppText>
          <AppText role="heading" variant="heading" color="onHeader" numberOfLines={1}>
            {profile?.displayName ?? user.email}
          </AppText>
        </View>
        <IconButton
          icon="refresh"
          color="onHeader"
          label={t('common.refresh')}
          isDisabled={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      </View>
      <CardTile />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    header: {
      gap: SPACING.lg,
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.lg,
      backgroundColor: colors.headerBackground,
    },
    identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    avatar: {
      width: 50,
      height: 50,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.headerInset,
    },
    greeting: { flex: 1 },
  }),
);
