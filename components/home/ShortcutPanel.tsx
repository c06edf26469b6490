import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';

import { Shortcut } from './Shortcut';

export function ShortcutPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel style={styles.panel}>
      <Shortcut
        icon="photo-camera"
        label={t('capture.action')}
        onPress={() => navigation.navigate('CaptureItem')}
      />
      <Shortcut
        icon="calculate"
        label={t('home.shortcuts.estimate')}
        onPress={() => navigation.navigate('Estimator')}
      />
      <Shortcut
        icon="event"
        label={t('home.shortcuts.book')}
        onPress={() => navigation.navigate('Offices')}
      />
      <Shortcut
        icon="local-atm"
        label={t('home.shortcuts.atms')}
        onPress={() => navigation.navigate('Locations')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: SPACING.sm },
});
