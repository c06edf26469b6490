import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { useLocationLinks } from '@/hooks/locations/useLocationLinks';
import { formatPhone } from '@/utils/formatLocation';

export function CardSupportRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { dialPhone } = useLocationLinks();
  return (
    <RowGroup>
      <ListRow
        icon="call"
        title={t('card.details.callSupport')}
        subtitle={formatPhone(phone)}
        onPress={() => dialPhone(phone)}
      />
    </RowGroup>
  );
}
