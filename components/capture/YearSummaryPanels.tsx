import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel, RowGroup } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import type { YearSummary } from '@/domain/items/yearSummary';
import { formatMoney } from '@/utils/formatMoney';

import { CategoryChart } from './CategoryChart';
import { ItemRow } from './ItemRow';
import { TaxYearTotals } from './TaxYearTotals';

export function YearSummaryPanels({ summary }: { summary: YearSummary }): ReactElement {
  const { t } = useTranslation();
  const { expenseCategories, documentCategories, charities, unacknowledgedGifts } = summary;
  return (
    <>
      <TaxYearTotals taxYear={summary.taxYear} totals={summary.totalsByKind} />
      {expenseCategories.length > 0 && (
        <Panel>
          <SectionTitle title={t('summary.byCategory')} />
          <CategoryChart subtotals={expenseCategories} />
        </Panel>
      )}
      {charities.length > 0 && (
        <Panel>
          <SectionTitle title={t('summary.byCharity')} />
          {charities.map(({ key, amountCents }) => (
            <DetailRow key={key} label={key} value={formatMoney(amountCents)} />
          ))}
        </Panel>
      )}
      {unacknowledgedGifts.length > 0 && (
        <>
          <Banner
            tone="warning"
            icon="mail-outline"
            title={t('summary.unacknowledged', { count: unacknowledgedGifts.length })}
            message={t('capture.acknowledgment.rule')}
          />
          <RowGroup>
            {unacknowledgedGifts.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </>
      )}
      {summary.isForm8283Required && (
        <Banner
          tone="primary"
          title={t('summary.form8283.title')}
          message={t('summary.form8283.message')}
        />
      )}
      {documentCategories.length > 0 && (
        <Panel>
          <SectionTitle title={t('capture.kindPlurals.document')} />
          {documentCategories.map(({ key, itemCount, amountCents }) => {
            const countText = t('summary.documentCount', { count: itemCount });
            return (
              <DetailRow
                key={key}
                label={t(`capture.categories.${key}`)}
                value={amountCents > 0 ? `${countText} · ${formatMoney(amountCents)}` : countText}
              />
            );
          })}
        </Panel>
      )}
    </>
  );
}
