import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';

const MAX_COMPACT_WINDOW_HEIGHT = 720;

/** The logo and the name. It is one row on a short phone, so that the form's buttons stay in view. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <Image
        accessible={false}
        alt=""
        source={require('@/assets/logo.png')}
        style={isCompact ? styles.smallLogo : styles.logo}
      />
      <AppText variant={isCompact ? 'title' : 'balance'}>{t('common.appName')}</AppText>
      {!isCompact && (
        <AppText color="textSecondary" align="center">
          {t('common.tagline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  logo: { width: 72, height: 72, marginBottom: SPACING.xs, borderRadius: RADIUS.dialog },
  smallLogo: { width: 40, height: 40, borderRadius: RADIUS.button },
});
