import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSection } from '@/components/settings/DataSection';
import { LinkedCardSection } from '@/components/settings/LinkedCardSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Screen, ScrollContent } from '@/components/ui/Screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <ProfileSection />
        <SecuritySection />
        <LinkedCardSection />
        <PreferencesSection />
        <DataSection />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
