import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceAmount } from '@/components/card/BalanceAmount';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useCardAccount } from '@/hooks/card/useCardAccount';

function PillButton({
  text,
  label = text,
  onPress,
}: {
  text: string;
  label?: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
      <AppText variant="label" color="onHeader">
        {text}
      </AppText>
      <Icon name="chevron-right" size={20} color="onHeader" />
    </Touchable>
  );
}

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
          label={t('card.endingIn', { last4: account.last4 })}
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
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      paddingRight: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.headerInset,
    },
  }),
);
