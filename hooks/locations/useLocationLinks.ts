import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Coordinates } from '@/domain/locations/location';
import { formatPhone } from '@/utils/formatLocation';

interface LocationLinks {
  openDirections(destination: Coordinates): void;
  dialPhone(phone: string): void;
}

/** The URL has no origin, so only the maps app reads the user's position. */
function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

export function useLocationLinks(): LocationLinks {
  const { t } = useTranslation();
  const { linking } = useDependencies().device;
  const showToast = useShowToast();

  function openUrl(url: string, failureMessage: string): void {
    linking.openUrl(url).catch(() => showToast({ tone: 'error', message: failureMessage }));
  }

  return {
    openDirections: (destination) =>
      openUrl(buildDirectionsUrl(destination), t('locations.directionsFailed')),
    dialPhone: (phone) =>
      openUrl(`tel:${phone}`, t('locations.callFailed', { phone: formatPhone(phone) })),
  };
}
