import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';
import type { CardAccount } from '@/domain/card';
import { useCardLock } from '@/hooks/card/useCardLock';
import { useIsOnline } from '@/hooks/useIsOnline';

export function CardLockPanel({
  account: { isLocked, last4 },
}: {
  account: CardAccount;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lockChange = useCardLock();
  const state = isLocked ? 'locked' : 'unlocked';
  return (
    <Panel>
      <View style={styles.row}>
        <IconCircle
          name={isLocked ? 'lock' : 'credit-card'}
          tone={isLocked ? 'warning' : 'success'}
        />
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="heading">{t(`card.lock.${state}.title`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('card.endingIn', { last4 })}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t(isOnline ? `card.lock.${state}.message` : 'card.lock.offline')}
      </AppText>
      {lockChange.error ? <Banner tone="error" message={t('card.lock.failed')} /> : null}
      <Button
        variant={isLocked ? 'primary' : 'secondary'}
        icon={isLocked ? 'lock-open' : 'lock'}
        label={t(`card.lock.${state}.action`)}
        isDisabled={!isOnline}
        isLoading={lockChange.isRunning}
        onPress={() => lockChange.run(!isLocked)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
