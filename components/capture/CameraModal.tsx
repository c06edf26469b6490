import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDependencies } from '@/contexts/DependenciesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { CameraPreviewHandle } from '@/device/camera';
import { MAX_PAGE_COUNT } from '@/domain/items/page';
import type { PageImport } from '@/hooks/capture/usePageImport';

interface CameraModalProps {
  pageCount: number;
  pageImport: PageImport;
  onClose(): void;
  onUnavailable(): void;
}

/** Stays open between photos, so that a document's pages are taken in a row. */
export function CameraModal({
  pageCount,
  pageImport,
  onClose,
  onUnavailable,
}: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { CameraPreview } = useDependencies().device;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<string[]> {
    return previewRef.current ? [await previewRef.current.takePhoto()] : [];
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          color="onHeader"
          align="center"
          style={styles.pageCount}
        >
          {t('capture.pages.count', { pageCount, maxPageCount: MAX_PAGE_COUNT })}
        </AppText>
        <CameraPreview
          ref={previewRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onUnavailable}
        />
        <ErrorBanner error={pageImport.error} />
        <View style={styles.controls}>
          <View style={styles.sideControl}>
            <IconButton
              icon={isTorchOn ? 'flash-on' : 'flash-off'}
              color="onHeader"
              label={t(isTorchOn ? 'capture.camera.turnLightOff' : 'capture.camera.turnLightOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          <Touchable
            aria-label={t('capture.camera.shutter')}
            disabled={!isReady || pageImport.isRunning}
            onPress={() => pageImport.importImages(takePhoto)}
            style={styles.shutter}
          />
          <Touchable
            aria-label={t('common.done')}
            disabled={pageImport.isRunning}
            onPress={onClose}
            style={styles.sideControl}
          >
            <AppText variant="bodyStrong" color="onHeader">
              {t('common.done')}
            </AppText>
          </Touchable>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.mediaBackground },
    pageCount: { padding: SPACING.lg },
    controls: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg },
    sideControl: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    shutter: {
      width: 72,
      height: 72,
      borderWidth: 6,
      borderColor: colors.primary,
      borderRadius: RADIUS.full,
      backgroundColor: colors.onHeader,
    },
  }),
);
