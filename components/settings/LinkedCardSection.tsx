import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useCardAccount } from '@/hooks/card/useCardAccount';
import { useAccountLink } from '@/hooks/useAccountLink';

import { SettingsSection } from './SettingsSection';
import { UnlinkCardDialog } from './UnlinkCardDialog';

function LinkedCardRows({ onUnlink }: { onUnlink(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountQuery = useCardAccount();
  const role = useAccountLink().data?.role;

  if (accountQuery.data === undefined) return <QueryFallback query={accountQuery} />;
  if (accountQuery.data === null) {
    return (
      <RowGroup>
        <ListRow
          icon="link"
          title={t('settings.card.enterCode')}
          subtitle={t(role ? 'settings.card.onlyReturns' : 'settings.card.none')}
          onPress={() => navigation.navigate('LinkAccount')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="credit-card"
        title={t('settings.card.name')}
        subtitle={t('settings.card.number', { last4: accountQuery.data.last4 })}
      />
      <ListRow icon="link-off" tone="error" title={t('settings.card.unlink')} onPress={onUnlink} />
    </RowGroup>
  );
}

export function LinkedCardSection(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <SettingsSection title={t('settings.card.title')}>
      <LinkedCardRows onUnlink={() => setIsDialogOpen(true)} />
      {isDialogOpen && <UnlinkCardDialog onClose={() => setIsDialogOpen(false)} />}
    </SettingsSection>
  );
}
