import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import type { CardTransaction } from '@/domain/card';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says why no card deposit is shown for a refund that was sent. */
export function DepositLookupBanner({
  query,
}: {
  query: UseQueryResult<CardTransaction | null>;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.isEnabled || query.data) return null;
  if (!isOnline) {
    return <Banner tone="primary" icon="cloud-off" message={t('returns.deposit.offline')} />;
  }
  if (query.isPending || query.isFetching) return <Skeleton rowCount={1} />;
  return query.isError ? (
    <Banner
      tone="warning"
      message={t('returns.deposit.lookupFailed')}
      actions={[{ label: t('common.retry'), onPress: query.refetch }]}
    />
  ) : (
    <Banner tone="primary" message={t('returns.deposit.notFound')} />
  );
}
