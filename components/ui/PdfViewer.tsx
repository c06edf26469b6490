import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDependencies } from '@/contexts/DependenciesContext';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { useErrorTranslation } from '@/hooks/useErrorTranslation';
import type { PagePosition, PdfErrorCode } from '@/pdfViewer/messages';

import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { ScrollContent } from './Screen';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;

interface ToolbarProps {
  position: PagePosition;
  zoom: number;
  onZoomChange(zoom: number): void;
}

function Toolbar({ position, zoom, onZoomChange }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <AppText variant="label" color="textSecondary" style={styles.fill}>
        {t('returns.viewer.position', { ...position })}
      </AppText>
      <IconButton
        icon="zoom-out"
        label={t('returns.viewer.zoomOut')}
        isDisabled={zoom === MIN_ZOOM}
        onPress={() => onZoomChange(zoom - 1)}
      />
      <IconButton
        icon="zoom-in"
        label={t('returns.viewer.zoomIn')}
        isDisabled={zoom === MAX_ZOOM}
        onPress={() => onZoomChange(zoom + 1)}
      />
    </View>
  );
}

function DocumentViewer({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { PdfView } = useDependencies().device;
  const { translateErrorCode } = useErrorTranslation();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [isLoading, setIsLoading] = useState(true);
  const [position, setPosition] = useState<PagePosition | null>(null);
  const [errorCode, setErrorCode] = useState<PdfErrorCode | null>(null);

  if (errorCode) {
    return (
      <ScrollContent>
        <EmptyState
          icon={errorCode === 'pdf_password_protected' ? 'lock-outline' : 'error-outline'}
          title={t('returns.viewer.failed')}
          message={translateErrorCode(errorCode)}
        />
      </ScrollContent>
    );
  }
  return (
    <View style={styles.viewer}>
      <PdfView
        uri={uri}
        zoom={zoom}
        onLoad={() => setIsLoading(false)}
        onPositionChange={setPosition}
        onError={setErrorCode}
      />
      {position && <Toolbar position={position} zoom={zoom} onZoomChange={setZoom} />}
      {isLoading && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Fills its parent with the local PDF at `uri`, or explains why it cannot be shown. */
export function PdfViewer({ uri }: { uri: string }): ReactElement {
  // The key discards the previous file's zoom, position and error.
  return <DocumentViewer key={uri} uri={uri} />;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.skeleton },
    fill: { flex: 1 },
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.sm,
      backgroundColor: colors.surface,
    },
  }),
);
