import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCE_BY_RETURN_STATUS } from '@/components/returns/statusAppearance';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useReturns } from '@/hooks/returns/useReturns';

/** The status of the newest return. */
export function ReturnStatusTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: returns, isFetching } = useReturns();
  if (returns === undefined && isFetching) return <Skeleton rowCount={1} />;

  const newestReturn = returns?.[0];
  if (newestReturn) {
    const { id: returnId, taxYear, status } = newestReturn;
    return (
      <ListRow
        icon="description"
        title={t('returns.yearTitle', { taxYear })}
        badges={[
          { ...APPEARANCE_BY_RETURN_STATUS[status], label: t(`returns.statuses.${status}`) },
        ]}
        onPress={() => navigation.navigate('ReturnStatus', { returnId })}
      />
    );
  }

  function describeMissingReturn(): string {
    if (returns === undefined) return t('home.unavailable');
    return t(returns === null ? 'returns.notLinked.tile' : 'returns.empty.title');
  }

  return (
    <ListRow
      icon="description"
      title={t('returns.status.title')}
      subtitle={describeMissingReturn()}
      onPress={() => navigation.navigate('Returns')}
    />
  );
}
