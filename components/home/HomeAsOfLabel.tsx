import type { ReactElement } from 'react';

import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useCardAccount } from '@/hooks/card/useCardAccount';
import { useCredit } from '@/hooks/credit/useCredit';
import { useReturns } from '@/hooks/returns/useReturns';

/** Gives the time of the oldest data on Home, so that no tile is older than the label says. */
export function HomeAsOfLabel({ onRetry }: { onRetry(): void }): ReactElement | null {
  const queries = [
    useCardAccount(),
    useReturns(),
    useCredit().query,
    useCapturedItems().query,
    useAppointments(),
  ];
  const loadedQueries = queries.filter((query) => query.dataUpdatedAt > 0);
  if (loadedQueries.length === 0) return null;
  return (
    <AsOfLabel
      query={{
        dataUpdatedAt: Math.min(...loadedQueries.map((query) => query.dataUpdatedAt)),
        isRefetchError: loadedQueries.some((query) => query.isRefetchError),
        refetch: onRetry,
      }}
    />
  );
}
