import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { HighlightPanel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';
import { useDateFormatter } from '@/contexts/LanguageContext';
import type { CardAccount } from '@/domain/card';

import { BalanceAmount } from './BalanceAmount';
import { PillButton } from './PillButton';

export function BalancePanel({ account }: { account: CardAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  return (
    <HighlightPanel>
      <View style={styles.row}>
        <AppText color="onHeader">{t('card.availableBalance')}</AppText>
        {account.isLocked && <Badge tone="warning" icon="lock" label={t('card.lock.badge')} />}
      </View>
      <BalanceAmount amountCents={account.availableCents} />
      <View style={styles.row}>
        <View style={styles.cardNumber}>
          <Icon name="credit-card" size={20} color="onHeader" />
          <AppText
            variant="bodyStrong"
            color="onHeader"
            aria-label={t('card.endingIn', { last4: account.last4 })}
          >
            {`•••• ${account.last4}`}
          </AppText>
        </View>
        <PillButton
          text={t('card.details.open')}
          onPress={() => navigation.navigate('CardDetails')}
        />
      </View>
      <AppText variant="secondary" color="onHeader">
        {t('card.updatedAt', { time: formatDateTime(account.asOf) })}
      </AppText>
    </HighlightPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  cardNumber: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
