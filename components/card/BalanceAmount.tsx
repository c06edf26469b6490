import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useBalanceFormatter } from '@/hooks/card/useBalanceFormatter';

/** The card's balance on a blue background, with the toggle that hides it on every screen. */
export function BalanceAmount({ amountCents }: { amountCents: number }): ReactElement {
  const { t } = useTranslation();
  const {
    preferences: { isBalanceHidden },
    updatePreferences,
  } = usePreferences();
  const formatBalance = useBalanceFormatter();
  return (
    <View style={styles.row}>
      <AppText
        variant="balance"
        color="onHeader"
        aria-label={isBalanceHidden ? t('card.balanceHidden') : undefined}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        {formatBalance(amountCents)}
      </AppText>
      <IconButton
        icon={isBalanceHidden ? 'visibility' : 'visibility-off'}
        color="onHeader"
        label={t(isBalanceHidden ? 'card.showBalance' : 'card.hideBalance')}
        onPress={() => updatePreferences({ isBalanceHidden: !isBalanceHidden })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  amount: { flexShrink: 1 },
});
