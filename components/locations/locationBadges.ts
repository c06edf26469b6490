import type { TFunction } from 'i18next';

import type { BadgeProps } from '@/components/ui/Badge';
import type { NearbyLocation } from '@/domain/locations/locationSearch';
import { getOpenStatus, type Schedule } from '@/domain/locations/openingHours';

/** Returns null if the schedule does not say whether the location is open. */
export function getOpenStatusBadge(
  t: TFunction,
  schedule: Schedule,
  timeMs: number,
): BadgeProps | null {
  const status = getOpenStatus(schedule, timeMs);
  return (
    status && {
      label: t(`locations.status.${status}`),
      tone: status === 'closed' ? 'error' : 'success',
    }
  );
}

export function listLocationBadges(
  t: TFunction,
  location: NearbyLocation,
  timeMs: number,
): BadgeProps[] {
  const badges: BadgeProps[] = [];
  const openStatusBadge = getOpenStatusBadge(t, location, timeMs);
  if (location.kind !== 'office') {
    const feeLabel = t(location.feeFree ? 'locations.feeFree' : 'locations.feeApplies');
    badges.push({
      label: `${t(`locations.kinds.${location.kind}`)} · ${feeLabel}`,
      tone: location.feeFree ? 'success' : 'primary',
    });
  }
  if (openStatusBadge) badges.push(openStatusBadge);
  if (location.isSample) badges.push({ label: t('locations.sample.badge'), tone: 'warning' });
  return badges;
}
