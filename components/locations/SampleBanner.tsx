import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { LocationSummary } from '@/domain/locations/location';

/** Renders nothing unless one of `locations` is invented. */
export function SampleBanner({
  locations,
}: {
  locations: readonly LocationSummary[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (!locations.some((location) => location.isSample)) return null;
  return (
    <Banner tone="warning" message={t('locations.sample.warning', { count: locations.length })} />
  );
}
