import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/layout';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useBiometricSetting } from '@/hooks/auth/useBiometricSetting';

/** A row of a `RowGroup`, with the reason why it cannot be turned on. */
export function BiometricSwitch(): ReactElement {
  const { t } = useTranslation();
  const { linking } = useDependencies().device;
  const { isEnabled, isEnrolled, change } = useBiometricSetting();
  return (
    <View>
      <SwitchRow
        icon="fingerprint"
        title={t('auth.biometrics.switch')}
        value={isEnabled}
        isDisabled={!isEnabled && isEnrolled === false}
        onChange={change.run}
      />
      {isEnrolled === false && (
        <View style={styles.notice}>
          <Banner
            tone="primary"
            message={t('auth.biometrics.notEnrolled')}
            actions={[{ label: t('common.openSettings'), onPress: linking.openAppSettings }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
