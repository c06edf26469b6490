import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { CreditPayment } from '@/domain/credit/payment';
import type { RefreshProps } from '@/hooks/useRefresh';

import { PaymentRow } from './PaymentRow';

interface PaymentListProps {
  payments: CreditPayment[];
  refresh: RefreshProps;
}

function renderPayment({ item: payment }: { item: CreditPayment }): ReactElement {
  return <PaymentRow payment={payment} />;
}

/** The payment history. `children` scroll with it, above its title. */
export function PaymentList({
  payments,
  refresh,
  children,
}: PropsWithChildren<PaymentListProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <FlashList
      {...refresh}
      data={payments}
      renderItem={renderPayment}
      keyExtractor={(payment) => payment.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionTitle title={t('credit.history.title')} />
          {payments.length === 0 && (
            <AppText color="textSecondary">{t('credit.history.empty')}</AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, padding: SPACING.lg } });
