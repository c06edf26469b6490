import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BiometricSwitch } from '@/components/auth/BiometricSwitch';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Panel';
import { ScrollContent } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useIsBiometricEnabled, useSession } from '@/contexts/SessionContext';

export function EnableBiometricsScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const isEnabled = useIsBiometricEnabled();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <View style={styles.introduction}>
          <IconCircle name="fingerprint" tone={isEnabled ? 'success' : 'primary'} size={96} />
          <AppText role="heading" variant="title" align="center">
            {t('auth.biometrics.title')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('auth.biometrics.message')}
          </AppText>
        </View>
        <RowGroup>
          <BiometricSwitch />
        </RowGroup>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('auth.biometrics.sharedPhone')}
        </AppText>
      </ScrollContent>
      <Button
        variant={isEnabled ? 'primary' : 'secondary'}
        label={t(isEnabled ? 'auth.biometrics.continue' : 'auth.biometrics.skip')}
        onPress={session.closeBiometricOffer}
        style={styles.button}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
