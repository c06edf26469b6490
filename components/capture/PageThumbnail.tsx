import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

interface PageThumbnailProps {
  uri: string;
  pageNumber: number;
  onRemove(): void;
}

export function PageThumbnail({ uri, pageNumber, onRemove }: PageThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Image
        accessible
        alt={t('capture.pages.page', { pageNumber })}
        source={{ uri }}
        cachePolicy="none"
        style={styles.image}
      />
      <Touchable
        aria-label={t('capture.pages.remove', { pageNumber })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <IconCircle name="close" tone="error" size={26} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    image: {
      width: 100,
      height: 100,
      borderRadius: RADIUS.field,
      backgroundColor: colors.skeleton,
    },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      alignItems: 'flex-end',
      padding: SPACING.xs,
    },
  }),
);
