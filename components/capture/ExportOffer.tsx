import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import type { CapturedItem } from '@/domain/items/item';
import { groupItemsByTaxYear } from '@/domain/items/itemGroups';

import { YearExport } from './YearExport';

interface ExportOfferProps extends Pick<ComponentProps<typeof YearExport>, 'fileExport'> {
  items: CapturedItem[];
}

/** Offers an export of every tax year before a deletion. */
export function ExportOffer({ items, fileExport }: ExportOfferProps): ReactElement | null {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Panel>
      <SectionTitle title={t('capture.deleteAll.exportFirst')} />
      <AppText variant="secondary" color="textSecondary">
        {t('summary.export.description')}
      </AppText>
      <YearExport
        variant="secondary"
        taxYears={groupItemsByTaxYear(items).map(({ taxYear }) => taxYear)}
        fileExport={fileExport}
      />
    </Panel>
  );
}
