import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import type { ItemFormValues } from '@/domain/items/itemForm';
import { containsPdf, MAX_PAGE_COUNT, movePage } from '@/domain/items/page';
import type { PageImport } from '@/hooks/capture/usePageImport';
import { type MenuAction, useActionMenu } from '@/hooks/useActionMenu';
import type { Form } from '@/hooks/useForm';

import { PageSourceButtons } from './PageSourceButtons';
import { PageThumbnails } from './PageThumbnails';

export function PagesField({
  form,
  pageImport,
}: {
  form: Form<ItemFormValues>;
  pageImport: PageImport;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useActionMenu();
  const { pages, pageMimeType } = form.values;

  function openPageMenu(pageIndex: number, title: string): void {
    const createMoveAction = (label: string, toIndex: number): MenuAction[] =>
      pages[toIndex]
        ? [
            {
              label,
              onPress: () =>
                form.updateValues((values) => ({
                  pages: movePage(values.pages, pageIndex, toIndex),
                })),
            },
          ]
        : [];
    openMenu(title, [
      {
        label: t('capture.pages.view'),
        onPress: () => navigation.navigate('ItemPages', { pages, pageMimeType, pageIndex }),
      },
      ...createMoveAction(t('capture.pages.moveEarlier'), pageIndex - 1),
      ...createMoveAction(t('capture.pages.moveLater'), pageIndex + 1),
      {
        label: t('capture.pages.remove'),
        isDestructive: true,
        onPress: () =>
          form.updateValues((values) => ({
            pages: values.pages.filter((_, index) => index !== pageIndex),
          })),
      },
    ]);
  }

  function getHint(): string {
    if (pageImport.isRunning) return t('capture.pages.adding');
    if (pages.length === 0) return t('capture.pages.emptyHint');
    if (containsPdf(form.values)) return t('capture.pages.pdfHint');
    return t('capture.pages.count', { pageCount: pages.length, maxPageCount: MAX_PAGE_COUNT });
  }

  return (
    <Field label={t('capture.pages.label')} hint={getHint()} error={form.getError('pages')}>
      {pages.length > 0 && (
        <PageThumbnails
          pages={pages}
          pageMimeType={pageMimeType}
          actionIcon="edit"
          onPress={openPageMenu}
        />
      )}
      {!containsPdf(form.values) && (
        <PageSourceButtons pageCount={pages.length} pageImport={pageImport} />
      )}
    </Field>
  );
}
