import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import type { LocationSummary } from '@/domain/locations/location';
import { useLocationLinks } from '@/hooks/locations/useLocationLinks';
import { formatPhone } from '@/utils/formatLocation';

export function OfficeContactRows({ office }: { office: LocationSummary }): ReactElement {
  const { t } = useTranslation();
  const { openDirections, dialPhone } = useLocationLinks();
  const { address, phone } = office;
  return (
    <RowGroup>
      <ListRow
        icon="directions"
        title={t('locations.directions')}
        subtitle={address}
        onPress={() => openDirections(office)}
      />
      {phone ? (
        <ListRow
          icon="call"
          title={t('locations.callOffice')}
          subtitle={formatPhone(phone)}
          onPress={() => dialPhone(phone)}
        />
      ) : null}
    </RowGroup>
  );
}
