import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SPACING } from '@/constants/layout';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { MAX_PAGE_COUNT } from '@/domain/items/page';
import type { PageImport } from '@/hooks/capture/usePageImport';

import { CameraModal } from './CameraModal';
import { PageThumbnail } from './PageThumbnail';

interface PagesFieldProps {
  fileNames: string[];
  error: string | undefined;
  pageImport: PageImport;
  onRemove(fileName: string): void;
}

export function PagesField({
  fileNames,
  error,
  pageImport,
  onRemove,
}: PagesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { camera, gallery, linking } = useDependencies().device;
  const { pageFiles } = useUserServices();
  const [cameraStatus, setCameraStatus] = useState<'closed' | 'open' | 'unavailable'>('closed');
  const isAddDisabled = fileNames.length >= MAX_PAGE_COUNT || pageImport.isRunning;

  async function openCamera(): Promise<void> {
    const isGranted = await camera.requestPermission().catch(() => false);
    setCameraStatus(isGranted ? 'open' : 'unavailable');
  }

  function openGallery(): void {
    setCameraStatus('closed');
    void pageImport.run(gallery.pickImages);
  }

  return (
    <Field
      label={t('capture.pages.label')}
      hint={
        pageImport.isRunning
          ? t('capture.pages.adding')
          : t('capture.pages.count', { pageCount: fileNames.length, maxPageCount: MAX_PAGE_COUNT })
      }
      error={error}
    >
      {fileNames.length > 0 && (
        <View style={styles.row}>
          {fileNames.map((fileName, pageIndex) => (
            <PageThumbnail
              key={fileName}
              uri={pageFiles.getUri(fileName)}
              pageNumber={pageIndex + 1}
              onRemove={() => onRemove(fileName)}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="photo-camera"
          label={t('capture.pages.camera')}
          isDisabled={isAddDisabled}
          onPress={openCamera}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="photo-library"
          label={t('capture.pages.gallery')}
          isDisabled={isAddDisabled}
          onPress={openGallery}
          style={styles.button}
        />
      </View>
      {cameraStatus === 'closed' && <ErrorBanner error={pageImport.error} />}
      {cameraStatus === 'unavailable' && (
        <Banner
          tone="warning"
          icon="no-photography"
          message={t('capture.camera.unavailable')}
          actions={[
            { label: t('common.openSettings'), onPress: linking.openAppSettings },
            { label: t('capture.camera.useGallery'), onPress: openGallery },
          ]}
        />
      )}
      {cameraStatus === 'open' && (
        <CameraModal
          pageCount={fileNames.length}
          pageImport={pageImport}
          onClose={() => setCameraStatus('closed')}
          onUnavailable={() => setCameraStatus('unavailable')}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
