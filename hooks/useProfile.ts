import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { getIsoDateTime } from '@/domain/clock';
import { createProfile, type Profile, type ProfileDetails } from '@/domain/profile';
import { fetchProfile, storeProfile } from '@/services/profileService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

export const PROFILE_QUERY_KEY = createPersistedKey('profile');

/** `data` is null for an account whose sign-up was interrupted before the profile was stored. */
export function useProfile(): UseQueryResult<Profile | null> {
  const { firestore } = useDependencies();
  const { user } = useUserServices();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => fetchProfile(firestore, user.id) });
}

/** Returns a function that stores `details` in `profile`, or in a new profile if it is null. */
export function useSaveProfile(
  profile: Profile | null,
): (details: ProfileDetails) => Promise<void> {
  const { firestore, clock } = useDependencies();
  const { user, queryClient } = useUserServices();
  return async (details) => {
    const nextProfile = profile
      ? { ...profile, ...details }
      : createProfile(user.email, details, getIsoDateTime(clock));
    await storeProfile(firestore, user.id, nextProfile);
    // A fetch that started before the write would restore the previous values.
    await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
    queryClient.setQueryData(PROFILE_QUERY_KEY, nextProfile);
  };
}
