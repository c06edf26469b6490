import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemFormFields } from '@/components/capture/ItemFormFields';
import { PagesField } from '@/components/capture/PagesField';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { getDefaultCategory } from '@/domain/items/categories';
import { ITEM_KINDS, type ItemKind } from '@/domain/items/item';
import {
  createEmptyItemForm,
  type ItemFormValues,
  toItemFields,
  validateItemForm,
} from '@/domain/items/itemForm';
import { usePageImport } from '@/hooks/capture/usePageImport';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import type { MainScreenProps } from '@/navigation/types';
import { reportError } from '@/services/appError';

export function CaptureItemScreen({ navigation }: MainScreenProps<'CaptureItem'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies().device;
  const { uploadQueue, pageFiles } = useUserServices();
  const showToast = useShowToast();
  const form = useForm({
    initialValues: createEmptyItemForm(useToday()),
    validate: validateItemForm,
    onSubmit: saveItem,
  });
  const exitConfirmation = useExitConfirmation(form.isDirty);
  const { kind, pageFileNames } = form.values;
  const pageImport = usePageImport(pageFileNames.length, (fileName) =>
    form.updateValues((values) => ({ pageFileNames: [...values.pageFileNames, fileName] })),
  );

  async function saveItem(values: ItemFormValues): Promise<void> {
    await uploadQueue.enqueueItem(toItemFields(values), values.pageFileNames);
    haptics.notifySuccess();
    showToast({ tone: 'success', message: t('capture.form.saved') });
    exitConfirmation.allowExit();
    navigation.popTo('CaptureList');
  }

  function selectKind(nextKind: ItemKind): void {
    if (nextKind === kind) return;
    form.updateValues(() => ({ kind: nextKind, category: getDefaultCategory(nextKind) }));
  }

  function removePage(fileName: string): void {
    form.setValue(
      'pageFileNames',
      pageFileNames.filter((name) => name !== fileName),
    );
    pageFiles.deleteFiles([fileName]).catch(reportError);
  }

  return (
    <Screen
      title={t('capture.form.title')}
      footer={
        <SubmitFooter form={form} label={t('common.save')} isDisabled={pageImport.isRunning} />
      }
    >
      <ScrollContent>
        <SegmentedControl
          label={t('capture.form.kind')}
          options={ITEM_KINDS.map((value) => ({ value, label: t(`capture.kinds.${value}`) }))}
          value={kind}
          onChange={selectKind}
        />
        <Panel>
          <PagesField
            fileNames={pageFileNames}
            error={form.getError('pageFileNames')}
            pageImport={pageImport}
            onRemove={removePage}
          />
        </Panel>
        <ItemFormFields form={form} />
      </ScrollContent>
      <DiscardDialog
        exitConfirmation={exitConfirmation}
        onDiscard={() => pageFiles.deleteFiles(pageFileNames).catch(reportError)}
      />
    </Screen>
  );
}
