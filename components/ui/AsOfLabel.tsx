import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/contexts/LanguageContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';
import { IconButton } from './IconButton';

interface AsOfLabelProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isRefetchError'> & { refetch(): unknown };
}

/** Gives the age of cached data while the phone is offline or a refresh has failed. */
export function AsOfLabel({ query }: AsOfLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) return null;

  const time = formatDateTime(query.dataUpdatedAt);
  return isOnline ? (
    <Banner
      tone="warning"
      message={t('common.asOf.refreshFailed', { time })}
      trailing={<IconButton icon="refresh" label={t('common.retry')} onPress={query.refetch} />}
    />
  ) : (
    <Banner tone="warning" icon="cloud-off" message={t('common.asOf.offline', { time })} />
  );
}
