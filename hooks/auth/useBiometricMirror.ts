import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useIsBiometricEnabled } from '@/contexts/SessionContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import type { Profile } from '@/domain/profile';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PROFILE_QUERY_KEY, useProfile } from '@/hooks/useProfile';
import { updateProfile } from '@/services/profileService';

/** Copies the device's biometric flag to the profile. A failure repeats on reconnect or unlock. */
export function useBiometricMirror(): void {
  const { firestore } = useDependencies();
  const { user, queryClient } = useUserServices();
  const isOnline = useIsOnline();
  const deviceFlag = useIsBiometricEnabled();
  const profileFlag = useProfile().data?.biometricEnabled ?? deviceFlag;
  const { mutate: storeFlag } = useMutation({
    async mutationFn(biometricEnabled: boolean) {
      await updateProfile(firestore, user.id, { biometricEnabled });
      queryClient.setQueryData<Profile | null>(
        PROFILE_QUERY_KEY,
        (profile) => profile && { ...profile, biometricEnabled },
      );
    },
  });

  useEffect(() => {
    if (isOnline && profileFlag !== deviceFlag) storeFlag(deviceFlag);
  }, [isOnline, profileFlag, deviceFlag, storeFlag]);
}
