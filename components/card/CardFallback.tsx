import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollContent } from '@/components/ui/Screen';
import type { CardAccount } from '@/domain/card';
import { useRefresh } from '@/hooks/useRefresh';

import { NoCardLinked } from './NoCardLinked';

/** A card screen's content while `query` has no account. */
export function CardFallback({
  query,
}: {
  query: UseQueryResult<CardAccount | null>;
}): ReactElement {
  const refresh = useRefresh(query.refetch);
  return (
    <ScrollContent refresh={refresh}>
      {query.data === null ? <NoCardLinked /> : <QueryFallback query={query} />}
    </ScrollContent>
  );
}
