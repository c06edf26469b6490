import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { getKnownCategory } from '@/domain/items/categories';
import type { CapturedItem } from '@/domain/items/item';
import { useAction } from '@/hooks/useAction';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import { formatMoney } from '@/utils/formatMoney';

import { APPEARANCE_BY_KIND, APPEARANCE_BY_STATE, ICONS_BY_CATEGORY } from './itemAppearance';

export function ItemRow({ item }: { item: CapturedItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { uploadQueue } = useUserServices();
  const retry = useAction(() => uploadQueue.retryItem(item.id), useShowErrorToast());
  const category = getKnownCategory(item);
  const typeLabel = category
    ? t(`capture.categories.${category}`)
    : t(`capture.kinds.${item.kind}`);
  const { icon, tone } = APPEARANCE_BY_KIND[item.kind];
  return (
    <ListRow
      icon={category ? ICONS_BY_CATEGORY[category] : icon}
      tone={tone}
      title={item.charityName ?? item.payee ?? t(`capture.kinds.${item.kind}`)}
      subtitle={`${typeLabel} · ${formatDate(item.date)}`}
      value={item.amountCents === null ? undefined : formatMoney(item.amountCents)}
      badges={[{ label: t(`capture.states.${item.state}`), ...APPEARANCE_BY_STATE[item.state] }]}
      accessory={
        item.state === 'failed' && (
          <Button variant="secondary" label={t('common.retry')} onPress={retry.run} />
        )
      }
    />
  );
}
