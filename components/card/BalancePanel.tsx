import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { HighlightPanel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';
import { useDateFormatter } from '@/contexts/LanguageContext';
import type { CardAccount } from '@/domain/card';

import { BalanceAmount } from './BalanceAmount';

export function BalancePanel({ account }: { account: CardAccount }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  return (
    <HighlightPanel>
      <AppText color="onHeader">{t('card.availableBalance')}</AppText>
      <BalanceAmount amountCents={account.availableCents} />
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
      <AppText variant="secondary" color="onHeader">
        {t('card.updatedAt', { time: formatDateTime(account.asOf) })}
      </AppText>
    </HighlightPanel>
  );
}

const styles = StyleSheet.create({
  cardNumber: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
