import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import type { Profile } from '@/domain/profile';
import { fetchProfile } from '@/services/profileService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

export function useProfile(): UseQueryResult<Profile | null> {
  const { firestore } = useDependencies();
  const { user } = useUserServices();
  return useQuery({
    queryKey: createPersistedKey('profile'),
    queryFn: () => fetchProfile(firestore, user.id),
  });
}
