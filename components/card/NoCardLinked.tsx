import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoCardLinked(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="credit-card-off"
      title={t('card.notLinked.title')}
      message={t('card.notLinked.message')}
      action={{
        label: t('card.notLinked.action'),
        icon: 'link',
        onPress: () => navigation.navigate('LinkAccount'),
      }}
    />
  );
}
