import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { type LocationFilter, SEARCH_RADII_MILES } from '@/domain/locations/locationSearch';

interface SearchControlsProps {
  originLabel: string;
  radiusMiles: LocationFilter['radiusMiles'];
  onChangeOrigin(): void;
  onChangeRadius(radiusMiles: LocationFilter['radiusMiles']): void;
}

/** The origin and the radius of a search, followed by `children`. */
export function SearchControls({
  originLabel,
  radiusMiles,
  onChangeOrigin,
  onChangeRadius,
  children,
}: PropsWithChildren<SearchControlsProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={`${originLabel}, ${t('locations.origin.change')}`}
        onPress={onChangeOrigin}
        style={styles.origin}
      >
        <Icon name="my-location" size={20} color="primary" />
        <AppText variant="bodyStrong" style={styles.originLabel}>
          {originLabel}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {t('locations.origin.change')}
        </AppText>
      </Touchable>
      <SegmentedControl
        label={t('locations.radius.label')}
        options={SEARCH_RADII_MILES.map((miles) => ({
          value: miles,
          label: t('locations.radius.option', { miles }),
        }))}
        value={radiusMiles}
        onChange={onChangeRadius}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  origin: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  originLabel: { flex: 1 },
});
