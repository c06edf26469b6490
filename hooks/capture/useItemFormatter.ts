import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/contexts/LanguageContext';
import { createItemFormatter, type ItemFormatter } from '@/utils/formatItem';

export function useItemFormatter(): ItemFormatter {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  return useMemo(() => createItemFormatter(t, dateFormatter), [t, dateFormatter]);
}
