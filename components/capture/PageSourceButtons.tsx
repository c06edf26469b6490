import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { PageImport } from '@/hooks/capture/usePageImport';

import { CameraModal } from './CameraModal';

/** Adds pages from the camera or the gallery, or a PDF while the item has no photo. */
export function PageSourceButtons({
  pageCount,
  pageImport,
}: {
  pageCount: number;
  pageImport: PageImport;
}): ReactElement {
  const { t } = useTranslation();
  const { camera, gallery, linking } = useDependencies().device;
  const [cameraStatus, setCameraStatus] = useState<'closed' | 'open' | 'unavailable'>('closed');

  async function openCamera(): Promise<void> {
    const isGranted = await camera.requestPermission().catch(() => false);
    setCameraStatus(isGranted ? 'open' : 'unavailable');
  }

  function openGallery(): void {
    setCameraStatus('closed');
    void pageImport.importImages(gallery.pickImages);
  }

  function openDocumentPicker(): void {
    setCameraStatus('closed');
    void pageImport.importPdf();
  }

  const buttons: ButtonProps[] = [
    { icon: 'photo-camera', label: t('capture.pages.camera'), onPress: openCamera },
    { icon: 'photo-library', label: t('capture.pages.gallery'), onPress: openGallery },
  ];
  if (pageCount === 0) {
    buttons.push({
      icon: 'picture-as-pdf',
      label: t('capture.pages.importPdf'),
      onPress: openDocumentPicker,
    });
  }

  return (
    <>
      <View style={styles.row}>
        {buttons.map((button) => (
          <Button
            key={button.label}
            {...button}
            variant="secondary"
            isDisabled={pageImport.isRunning}
            style={styles.button}
          />
        ))}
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
          pageCount={pageCount}
          pageImport={pageImport}
          onClose={() => setCameraStatus('closed')}
          onUnavailable={() => setCameraStatus('unavailable')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
