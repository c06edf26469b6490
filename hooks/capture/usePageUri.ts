import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { PageReference } from '@/domain/items/page';

/** Returns the URI of the page's local file, downloading the page if the phone lacks it. */
export function usePageUri({ location, id }: PageReference): {
  uri: string | undefined;
  query: UseQueryResult<string>;
} {
  const { mediaStore, pageFiles } = useUserServices();
  const query = useQuery({
    queryKey: ['pageUri', id],
    queryFn: () => mediaStore.get(id),
    enabled: location === 'server',
    // A cached page opens offline. The system may purge the cache, so the URI is not kept.
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
  });
  return { uri: location === 'device' ? pageFiles.getUri(id) : query.data, query };
}
