import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import { INITIAL_ZOOM, MAX_ZOOM_SCALE, MIN_ZOOM_SCALE, panZoom, scaleZoom } from '@/utils/zoom';

const ZOOM_STEP_FACTOR = 2.5;

/** Zooms by pinch, double tap or buttons, and pans while zoomed. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [{ scale, offsetX, offsetY }, setZoom] = useState(INITIAL_ZOOM);
  const isZoomed = scale > MIN_ZOOM_SCALE;

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((zoom) => scaleZoom(zoom, viewport, scaleChange, focalX, focalY)),
    );
    // At the initial scale, a horizontal drag belongs to the navigator's back swipe.
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setZoom((zoom) => panZoom(zoom, viewport, changeX, changeY)),
      );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SPACING.xxl)
      .onStart(({ x, y }) =>
        setZoom(
          isZoomed ? INITIAL_ZOOM : scaleZoom(INITIAL_ZOOM, viewport, ZOOM_STEP_FACTOR, x, y),
        ),
      );
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [viewport, isZoomed]);

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Image
            accessible
            alt={label}
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            style={[
              styles.fill,
              { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] },
            ]}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="zoom-out"
          label={t('capture.pages.zoomOut')}
          isDisabled={!isZoomed}
          onPress={() => setZoom((zoom) => scaleZoom(zoom, viewport, 1 / ZOOM_STEP_FACTOR))}
        />
        <IconButton
          icon="zoom-in"
          label={t('capture.pages.zoomIn')}
          isDisabled={scale === MAX_ZOOM_SCALE}
          onPress={() => setZoom((zoom) => scaleZoom(zoom, viewport, ZOOM_STEP_FACTOR))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
    fill: { flex: 1 },
    controls: {
      position: 'absolute',
      right: SPACING.lg,
      bottom: SPACING.lg,
      flexDirection: 'row',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.surface,
    },
  }),
);
