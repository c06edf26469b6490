import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { LocationKind } from '@/domain/locations/location';
import type { NearbyLocation } from '@/domain/locations/locationSearch';
import { getLocalTime } from '@/domain/locations/openingHours';
import { useLocationLinks } from '@/hooks/locations/useLocationLinks';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import { formatMiles } from '@/utils/formatLocation';

import { listLocationBadges } from './locationBadges';

const ICONS_BY_KIND: Record<LocationKind, IconName> = {
  atm: 'local-atm',
  reload: 'add-card',
  office: 'storefront',
};

interface LocationRowProps {
  location: NearbyLocation;
  timeMs: number;
  isApproximate: boolean;
  isSelected: boolean;
  onPress(): void;
  /** Omitted where the phone shows no map. */
  onShowOnMap?(): void;
}

/** Calls an office, or opens directions to any other location. */
function ContactButton({ location }: { location: NearbyLocation }): ReactElement {
  const { t } = useTranslation();
  const { openDirections, dialPhone } = useLocationLinks();
  const { kind, name, phone } = location;
  return kind === 'office' && phone ? (
    <IconButton
      icon="call"
      color="primary"
      label={t('locations.callName', { name })}
      onPress={() => dialPhone(phone)}
    />
  ) : (
    <IconButton
      icon="directions"
      color="primary"
      label={t('locations.directionsTo', { name })}
      onPress={() => openDirections(location)}
    />
  );
}

export function LocationRow({
  location,
  timeMs,
  isApproximate,
  isSelected,
  onPress,
  onShowOnMap,
}: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayHours } = useOfficeTimeFormatter();
  const { kind, name, address, hours, utcOffsetMinutes, distanceMiles } = location;

  function formatSubtitle(): string {
    if (kind !== 'office' || !hours || utcOffsetMinutes === null) return address;
    const todayHours = formatDayHours(hours, getLocalTime(timeMs, utcOffsetMinutes).weekday);
    return `${address}\n${t('locations.hours.today', { hours: todayHours })}`;
  }

  return (
    <View>
      <ListRow
        icon={ICONS_BY_KIND[kind]}
        title={name}
        subtitle={formatSubtitle()}
        value={t(isApproximate ? 'locations.distance.approximate' : 'locations.distance.exact', {
          miles: formatMiles(distanceMiles),
        })}
        badges={listLocationBadges(t, location, timeMs)}
        onPress={onPress}
        accessory={
          <View style={styles.actions}>
            <ContactButton location={location} />
            {onShowOnMap && (
              <IconButton
                icon={isSelected ? 'where-to-vote' : 'place'}
                color={isSelected ? 'primary' : 'textSecondary'}
                label={t(isSelected ? 'locations.shownOnMap' : 'locations.showOnMap', { name })}
                onPress={onShowOnMap}
              />
            )}
          </View>
        }
      />
      {isSelected && <View style={styles.selectionBar} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    actions: { marginRight: -SPACING.sm },
    selectionBar: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: 4,
      backgroundColor: colors.primary,
    },
  }),
);
