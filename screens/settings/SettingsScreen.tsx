import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useUserServices();
  const profile = useProfile().data;
  const signOut = useAction(useSession().signOut, useShowErrorToast());
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <DetailHeader
          icon="person"
          tone="primary"
          title={profile?.displayName ?? user.email}
          message={profile?.email}
        />
        <Button
          variant="destructiveSecondary"
          icon="logout"
          label={t('settings.signOut')}
          isLoading={signOut.isRunning}
          onPress={signOut.run}
        />
      </ScrollContent>
    </Screen>
  );
}
