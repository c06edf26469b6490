import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PageViewer } from '@/components/capture/PageViewer';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useUserServices } from '@/contexts/UserServicesContext';
import { PDF_MIME_TYPE } from '@/domain/items/page';
import type { MainScreenProps } from '@/navigation/types';

export function ItemPagesScreen({ navigation, route }: MainScreenProps<'ItemPages'>): ReactElement {
  const { t } = useTranslation();
  const { retainPages } = useUserServices();
  const { pages, pageMimeType, pageIndex } = route.params;
  const page = pages[pageIndex];
  const title =
    pageMimeType === PDF_MIME_TYPE
      ? t('capture.pages.pdfDocument')
      : t('capture.pages.position', { pageNumber: pageIndex + 1, pageCount: pages.length });
  useEffect(() => retainPages(pages), [retainPages, pages]);

  return (
    <Screen
      title={title}
      headerActions={
        pages.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('capture.pages.previous')}
              isDisabled={pageIndex === 0}
              onPress={() => navigation.setParams({ pageIndex: pageIndex - 1 })}
            />
            <IconButton
              icon="chevron-right"
              label={t('capture.pages.next')}
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => navigation.setParams({ pageIndex: pageIndex + 1 })}
            />
          </>
        )
      }
    >
      {page && <PageViewer key={pageIndex} page={page} mimeType={pageMimeType} label={title} />}
    </Screen>
  );
}
