import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ScrollContent } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOriginSelection } from '@/hooks/locations/useLocationSearch';

import { type LocationFinderProps, LocationResults } from './LocationResults';
import { ZipSearchForm } from './ZipSearchForm';

/** Obtains a position or a ZIP code, then shows the locations around it. */
export function LocationFinder(props: LocationFinderProps): ReactElement {
  const { t } = useTranslation();
  const { state, selectPosition, selectZipCode, startZipEntry } = useOriginSelection(props.filter);

  switch (state.status) {
    case 'locating':
      return (
        <ScrollContent>
          <Banner
            tone="primary"
            icon="location-searching"
            message={t('locations.locating')}
            actions={[{ label: t('locations.zip.start'), onPress: startZipEntry }]}
          />
          <Skeleton />
        </ScrollContent>
      );
    case 'zipEntry':
      return (
        <ZipSearchForm
          positionFailure={state.failure}
          onSearch={selectZipCode}
          onUsePosition={selectPosition}
        />
      );
    case 'ready':
      return (
        <LocationResults
          {...props}
          origin={state.origin}
          isApproximate={state.isApproximate}
          onChangeOrigin={startZipEntry}
        />
      );
  }
}
