import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSession } from '@/contexts/SessionContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';

import { SignOutDialog } from './SignOutDialog';

/** Asks first if uploads are pending, or if the device is offline and cannot sign in again. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { uploadQueue } = useUserServices();
  const pendingCount = useSyncExternalStore(uploadQueue.subscribe, uploadQueue.getState).length;
  const needsConfirmation = !useIsOnline() || pendingCount > 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const signOut = useAction(useSession().signOut, useShowErrorToast());
  return (
    <>
      <Button
        variant="destructiveSecondary"
        icon="logout"
        label={t('settings.signOut')}
        isLoading={signOut.isRunning}
        onPress={needsConfirmation ? () => setIsDialogOpen(true) : signOut.run}
      />
      {isDialogOpen && (
        <SignOutDialog pendingCount={pendingCount} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
