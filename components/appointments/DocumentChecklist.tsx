import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { listMissingDocuments, type TaxDocument } from '@/domain/appointments/missingDocuments';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useIsOnline } from '@/hooks/useIsOnline';

const STANDARD_ITEMS = [
  { name: 'photoId', icon: 'badge' },
  { name: 'socialSecurityCards', icon: 'people-outline' },
  { name: 'incomeForms', icon: 'description' },
  { name: 'previousReturn', icon: 'history' },
] as const satisfies { name: string; icon: IconName }[];

interface MissingDocumentRowProps extends TaxDocument {
  taxYear: number;
}

function MissingDocumentRow({
  category,
  issuerName,
  taxYear,
}: MissingDocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const documentName =
    category && category !== 'other'
      ? t(`capture.categories.${category}`)
      : t('capture.kinds.document');
  return (
    <ListRow
      icon="find-in-page"
      tone="warning"
      title={
        issuerName
          ? t('appointments.checklist.namedDocument', { documentName, issuerName })
          : documentName
      }
      subtitle={t('appointments.checklist.missing', { previousYear: taxYear - 1, taxYear })}
    />
  );
}

/** Explains why the missing documents are unknown. */
function ItemsUnavailableBanner({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner tone="primary" icon="cloud-off" message={t('appointments.checklist.offline')} />;
  }
  if (!query.error) return <Banner tone="primary" message={t('appointments.checklist.loading')} />;
  return (
    <Banner
      tone="warning"
      message={t('appointments.checklist.failed')}
      actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
    />
  );
}

/** Lists the documents that `taxYear` still lacks, then the standard items. */
export function DocumentChecklist({ taxYear }: { taxYear: number }): ReactElement {
  const { t } = useTranslation();
  const { items, isComplete, query } = useCapturedItems();
  const missingDocuments = useMemo(
    () => (items && isComplete ? listMissingDocuments(items, taxYear) : []),
    [items, isComplete, taxYear],
  );
  return (
    <>
      <SectionTitle title={t('appointments.checklist.title')} />
      {!isComplete && <ItemsUnavailableBanner query={query} />}
      <RowGroup>
        {missingDocuments.map((document) => (
          <MissingDocumentRow
            key={`${document.category}/${document.issuerName}`}
            {...document}
            taxYear={taxYear}
          />
        ))}
        {STANDARD_ITEMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`appointments.checklist.standard.${name}.title`, {
              previousYear: taxYear - 1,
              taxYear,
            })}
            subtitle={t(`appointments.checklist.standard.${name}.hint`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
