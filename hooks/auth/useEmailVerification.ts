import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { fetchIsEmailVerified } from '@/services/session/authService';

/** Whether the user's e-mail is verified. It is read again on return from the mail app. */
export function useEmailVerification(): UseQueryResult<boolean> {
  const { auth } = useDependencies();
  const { user } = useUserServices();
  return useQuery({
    queryKey: ['emailVerification'],
    queryFn: () => fetchIsEmailVerified(auth, user.id),
    initialData: auth.currentUser?.emailVerified,
    networkMode: 'always',
    staleTime: 0,
  });
}
