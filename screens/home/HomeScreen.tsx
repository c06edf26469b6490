import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AmountDueTile } from '@/components/home/AmountDueTile';
import { HomeAsOfLabel } from '@/components/home/HomeAsOfLabel';
import { HomeHeader } from '@/components/home/HomeHeader';
import { ItemCountTile } from '@/components/home/ItemCountTile';
import { NextSteps } from '@/components/home/NextSteps';
import { ReturnStatusTile } from '@/components/home/ReturnStatusTile';
import { ShortcutPanel } from '@/components/home/ShortcutPanel';
import { RowGroup } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useReminderNavigation } from '@/hooks/reminders/useReminderNavigation';
import { useRefresh } from '@/hooks/useRefresh';

/** The header scrolls with the content, because with large text it fills a small screen. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { queryClient } = useUserServices();
  const refresh = useRefresh(() => queryClient.invalidateQueries());
  useReminderNavigation();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.backdrop} />
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        refreshControl={<RefreshControl {...refresh} tintColor={colors.onHeader} />}
      >
        <HomeHeader refresh={refresh} />
        <View style={styles.sections}>
          <HomeAsOfLabel onRetry={refresh.onRefresh} />
          <ShortcutPanel />
          <SectionTitle title={t('home.overview')} />
          <RowGroup>
            <ReturnStatusTile />
            <AmountDueTile />
            <ItemCountTile />
          </RowGroup>
          <NextSteps />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1 },
    // Visible behind the status bar, and above the header during an iOS pull to refresh.
    backdrop: {
      position: 'absolute',
      top: 0,
      width: '100%',
      height: '50%',
      backgroundColor: colors.headerBackground,
    },
    scrollContent: { flexGrow: 1, backgroundColor: colors.background },
    sections: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.xxl },
  }),
);
