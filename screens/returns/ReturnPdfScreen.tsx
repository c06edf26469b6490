import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfActions } from '@/components/returns/PdfActions';
import { ReturnFallback } from '@/components/returns/ReturnFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { PdfViewer } from '@/components/ui/PdfViewer';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { useReturnPdf, useReturns } from '@/hooks/returns/useReturns';
import type { MainScreenProps } from '@/navigation/types';

function ReturnPdf({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  const pdfQuery = useReturnPdf(taxReturn);
  const uri = pdfQuery.data;
  const title = t('returns.yearTitle', { taxYear: taxReturn.taxYear });
  if (uri) {
    return (
      <Screen title={title} footer={<PdfActions uri={uri} />}>
        <PdfViewer uri={uri} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        {uri === null ? (
          <EmptyState
            icon="hourglass-empty"
            title={t('returns.pdf.missing.title')}
            message={t('returns.pdf.missing.message')}
          />
        ) : (
          <QueryFallback query={pdfQuery} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function ReturnPdfScreen({ route }: MainScreenProps<'ReturnPdf'>): ReactElement {
  const query = useReturns();
  const taxReturn = query.data?.find(({ id }) => id === route.params.returnId);
  return taxReturn ? <ReturnPdf taxReturn={taxReturn} /> : <ReturnFallback query={query} />;
}
