import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DepositLookupBanner } from '@/components/returns/DepositLookupBanner';
import { RefundHoldPanel } from '@/components/returns/RefundHoldPanel';
import { RefundPanel } from '@/components/returns/RefundPanel';
import { RejectionPanel } from '@/components/returns/RejectionPanel';
import { ReturnFallback } from '@/components/returns/ReturnFallback';
import { ReturnLinks } from '@/components/returns/ReturnLinks';
import { StatusHeader } from '@/components/returns/StatusHeader';
import { StatusTimeline } from '@/components/returns/StatusTimeline';
import { TaxOwedPanel } from '@/components/returns/TaxOwedPanel';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { Button } from '@/components/ui/Button';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useRefundDeposit } from '@/hooks/returns/useRefundDeposit';
import { useReturns } from '@/hooks/returns/useReturns';
import { useRefresh } from '@/hooks/useRefresh';
import type { MainScreenProps } from '@/navigation/types';

export function ReturnStatusScreen({
  navigation,
  route,
}: MainScreenProps<'ReturnStatus'>): ReactElement {
  const { t } = useTranslation();
  const query = useReturns();
  const taxReturn = query.data?.find(({ id }) => id === route.params.returnId);
  const depositQuery = useRefundDeposit(taxReturn?.depositReference ?? null);
  const refresh = useRefresh(() =>
    Promise.all([query.refetch(), depositQuery.isEnabled && depositQuery.refetch()]),
  );
  if (!taxReturn) return <ReturnFallback query={query} />;

  const isRejected = taxReturn.status === 'rejected';
  return (
    <Screen
      title={t('returns.status.title')}
      footer={
        isRejected && (
          <Button
            icon="event"
            label={t('returns.book')}
            onPress={() => navigation.navigate('Offices')}
          />
        )
      }
    >
      <ScrollContent refresh={refresh}>
        <AsOfLabel query={query} />
        <StatusHeader taxReturn={taxReturn} />
        {taxReturn.owedCents > 0 && <TaxOwedPanel taxReturn={taxReturn} />}
        <StatusTimeline taxReturn={taxReturn} />
        {isRejected && <RejectionPanel taxReturn={taxReturn} />}
        {taxReturn.refundCents > 0 && (
          <RefundPanel taxReturn={taxReturn} deposit={depositQuery.data} />
        )}
        {taxReturn.status === 'refund_sent' && <DepositLookupBanner query={depositQuery} />}
        <RefundHoldPanel taxReturn={taxReturn} />
        <ReturnLinks taxReturn={taxReturn} />
      </ScrollContent>
    </Screen>
  );
}
