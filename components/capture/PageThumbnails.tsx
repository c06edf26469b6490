import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { type ItemPages, type PageReference, PDF_MIME_TYPE } from '@/domain/items/page';
import { usePageUri } from '@/hooks/capture/usePageUri';

function ThumbnailImage({ page }: { page: PageReference }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, query } = usePageUri(page);
  if (uri) return <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />;
  if (query.isFetching)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  return (
    <>
      <Icon name="cloud-off" />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('capture.pages.notLoaded')}
      </AppText>
    </>
  );
}

interface PageThumbnailsProps extends ItemPages {
  /** Shows what pressing a thumbnail does. */
  actionIcon: IconName;
  onPress(pageIndex: number, label: string): void;
}

export function PageThumbnails({
  pages,
  pageMimeType,
  actionIcon,
  onPress,
}: PageThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPdf = pageMimeType === PDF_MIME_TYPE;
  return (
    <View style={styles.row}>
      {pages.map((page, pageIndex) => {
        const pageNumber = pageIndex + 1;
        const label = isPdf
          ? t('capture.pages.pdfDocument')
          : t('capture.pages.page', { pageNumber });
        return (
          // The same photo added twice has the same page id.
          <Touchable
            key={`${page.id}-${pageIndex}`}
            aria-label={label}
            onPress={() => onPress(pageIndex, label)}
            style={styles.thumbnail}
          >
            {isPdf ? (
              <Icon name="picture-as-pdf" size={40} color="primary" />
            ) : (
              <ThumbnailImage page={page} />
            )}
            <View style={styles.badge}>
              <Badge
                tone="primary"
                icon={actionIcon}
                label={isPdf ? t('capture.pages.pdf') : String(pageNumber)}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    thumbnail: {
      width: '31%',
      maxWidth: 120,
      minHeight: 124,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      paddingBottom: SPACING.xxl,
      borderWidth: 1,
      borderColor: colors.skeleton,
      borderRadius: RADIUS.field,
      backgroundColor: colors.surfaceVariant,
    },
    badge: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  }),
);
