import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorTranslation } from '@/hooks/useErrorTranslation';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { translateError } = useErrorTranslation();
  return (
    <EmptyState
      icon="error-outline"
      title={t('common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
