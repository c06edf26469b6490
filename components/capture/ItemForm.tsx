import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { getDefaultCategory } from '@/domain/items/categories';
import { ITEM_KINDS, type ItemContent, type ItemKind } from '@/domain/items/item';
import { type ItemFormValues, toItemContent, validateItemForm } from '@/domain/items/itemForm';
import { useDraftPersistence } from '@/hooks/capture/useDraftPersistence';
import { usePageImport } from '@/hooks/capture/usePageImport';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useForm } from '@/hooks/useForm';
import type { Draft } from '@/services/items/draftStore';

import { ItemFormFields } from './ItemFormFields';
import { PagesField } from './PagesField';

interface ItemFormProps {
  title: string;
  initialDraft: Draft;
  /** Whether `initialDraft` was restored from storage. */
  isRestored: boolean;
  isPrefilled?: boolean;
  onSave(content: ItemContent): Promise<void>;
  /** Leaves the screen after `onSave` has resolved. */
  onSaved(): void;
}

/** The screen content for capturing or editing an item. */
export function ItemForm({
  title,
  initialDraft,
  isRestored,
  isPrefilled = false,
  onSave,
  onSaved,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies().device;
  const { retainPages } = useUserServices();
  const form = useForm({
    initialValues: initialDraft.values,
    validate: validateItemForm,
    onSubmit: saveItem,
  });
  const hasUnsavedChanges = isRestored || form.isDirty;
  const exitConfirmation = useExitConfirmation(hasUnsavedChanges);
  const closeDraft = useDraftPersistence(
    { ...initialDraft, values: form.values },
    { hasUnsavedChanges, isPrefilled },
  );
  const pageImport = usePageImport(form.values, (page, pageMimeType) =>
    form.updateValues(({ pages }) => ({ pages: [...pages, page], pageMimeType })),
  );
  // The edited item's upload can end while the form still refers to its files.
  useEffect(() => retainPages(initialDraft.values.pages), [retainPages, initialDraft]);

  async function saveItem(values: ItemFormValues): Promise<void> {
    await onSave(toItemContent(values));
    await closeDraft();
    haptics.notifySuccess();
    exitConfirmation.allowExit();
    onSaved();
  }

  function selectKind(kind: ItemKind): void {
    if (kind === form.values.kind) return;
    form.updateValues(() => ({ kind, category: getDefaultCategory(kind) }));
  }

  return (
    <Screen
      title={title}
      footer={
        <SubmitFooter form={form} label={t('common.save')} isDisabled={pageImport.isRunning} />
      }
    >
      <ScrollContent>
        {isRestored && (
          <Banner tone="primary" icon="restore" message={t('capture.draft.restored')} />
        )}
        <SegmentedControl
          label={t('capture.form.kind')}
          options={ITEM_KINDS.map((value) => ({ value, label: t(`capture.kinds.${value}`) }))}
          value={form.values.kind}
          onChange={selectKind}
        />
        <Panel>
          <PagesField form={form} pageImport={pageImport} />
        </Panel>
        <ItemFormFields form={form} />
      </ScrollContent>
      <DiscardDialog exitConfirmation={exitConfirmation} onDiscard={closeDraft} />
    </Screen>
  );
}
