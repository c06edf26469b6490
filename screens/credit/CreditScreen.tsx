import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditSummary } from '@/components/credit/CreditSummary';
import { NoCreditLine } from '@/components/credit/NoCreditLine';
import { PaymentList } from '@/components/credit/PaymentList';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { Button } from '@/components/ui/Button';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { getPayableCents } from '@/domain/credit/creditLine';
import { useCredit } from '@/hooks/credit/useCredit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefresh } from '@/hooks/useRefresh';

function PayButton({ hasPendingPayment }: { hasPendingPayment: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const onlineLabel = t(hasPendingPayment ? 'credit.payAgain' : 'credit.pay.title');
  return (
    <Button
      label={isOnline ? onlineLabel : t('credit.connectToPay')}
      variant={hasPendingPayment ? 'secondary' : 'primary'}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Pay')}
    />
  );
}

export function CreditScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, line } = useCredit();
  const refresh = useRefresh(query.refetch);
  const isPayable = line !== null && getPayableCents(line) > 0;
  return (
    <Screen
      title={t('credit.title')}
      footer={isPayable && <PayButton hasPendingPayment={line.pendingCents > 0} />}
    >
      {line ? (
        <PaymentList payments={line.payments} refresh={refresh}>
          <AsOfLabel query={query} />
          <CreditSummary line={line} />
        </PaymentList>
      ) : (
        <ScrollContent refresh={refresh}>
          <NoCreditLine query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}
