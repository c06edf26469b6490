import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { useLocationLinks } from '@/hooks/locations/useLocationLinks';

/** The rows that open the return's PDF and call the office that prepared it. */
export function ReturnLinks({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialPhone } = useLocationLinks();
  const { id: returnId, officePhone } = taxReturn;
  return (
    <RowGroup>
      <ListRow
        icon="picture-as-pdf"
        title={t('returns.status.openPdf')}
        subtitle={t('returns.status.openPdfHint')}
        onPress={() => navigation.navigate('ReturnPdf', { returnId })}
      />
      {officePhone !== null && (
        <ListRow
          icon="call"
          title={t('returns.status.callOffice')}
          subtitle={officePhone}
          onPress={() => dialPhone(officePhone.replace(/[^\d+]/g, ''))}
        />
      )}
    </RowGroup>
  );
}
