import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceAmount } from '@/components/card/BalanceAmount';
import { PillButton } from '@/components/card/PillButton';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useCardAccount } from '@/hooks/card/useCardAccount';

/** The card's balance in Home's blue header. */
export function CardTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: account, isFetching } = useCardAccount();

  if (account === null) {
    return (
      <View style={styles.tile}>
        <AppText variant="heading" color="onHeader">
          {t('card.notLinked.title')}
        </AppText>
        <PillButton
          text={t('card.notLinked.action')}
          onPress={() => navigation.navigate('LinkAccount')}
        />
      </View>
    );
  }
  return (
    <View style={styles.tile}>
      <View style={styles.balance}>
        <AppText variant="secondary" color="onHeader">
          {t('home.cardBalance')}
        </AppText>
        {account && <BalanceAmount amountCents={account.availableCents} />}
        {!account && isFetching && (
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={styles.skeleton}
          />
        )}
        {!account && !isFetching && (
          <AppText variant="heading" color="onHeader">
            {t('home.unavailable')}
          </AppText>
        )}
      </View>
      {account && (
        <PillButton
          text={`•••• ${account.last4}`}
          icon={account.isLocked ? 'lock' : undefined}
          label={t(account.isLocked ? 'card.lockedEndingIn' : 'card.endingIn', {
            last4: account.last4,
          })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Card' })}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      rowGap: SPACING.xs,
    },
    balance: { flexShrink: 1 },
    skeleton: {
      width: 160,
      height: 32,
      marginVertical: 6,
      borderRadius: RADIUS.field,
      backgroundColor: colors.headerInset,
    },
  }),
);
