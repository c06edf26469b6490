import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { useSavedEstimates } from '@/hooks/estimates/useSavedEstimates';

export function SavedEstimatesLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: estimates } = useSavedEstimates();
  return (
    <RowGroup>
      <ListRow
        icon="bookmark-border"
        title={t('estimates.list.title')}
        value={estimates && String(estimates.length)}
        onPress={() => navigation.navigate('SavedEstimates')}
      />
    </RowGroup>
  );
}
