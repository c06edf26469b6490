import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDueTile } from '@/components/home/AmountDueTile';
import { HomeHeader } from '@/components/home/HomeHeader';
import { ItemCountTile } from '@/components/home/ItemCountTile';
import { ReturnStatusTile } from '@/components/home/ReturnStatusTile';
import { Shortcut } from '@/components/home/Shortcut';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { Panel, RowGroup } from '@/components/ui/Panel';
import { ScrollContent } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useCardAccount } from '@/hooks/card/useCardAccount';
import { useRefresh } from '@/hooks/useRefresh';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queryClient } = useUserServices();
  const accountQuery = useCardAccount();
  const refresh = useRefresh(() => queryClient.invalidateQueries());
  return (
    <View style={styles.screen}>
      <HomeHeader refresh={refresh} />
      <ScrollContent refresh={refresh}>
        <AsOfLabel query={accountQuery} />
        <Panel style={styles.shortcuts}>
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
        <SectionTitle title={t('home.overview')} />
        <RowGroup>
          <ReturnStatusTile />
          <AmountDueTile />
          <ItemCountTile />
        </RowGroup>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, shortcuts: { flexDirection: 'row' } });
