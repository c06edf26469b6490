import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCE_BY_PAYMENT_STATE } from '@/components/credit/paymentAppearance';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Tone } from '@/constants/colors';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { type DueStatus, findIncompletePayment, getDueStatus } from '@/domain/credit/creditLine';
import { useCredit } from '@/hooks/credit/useCredit';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/formatMoney';

const TONES_BY_DUE_STATUS: Record<DueStatus, Tone> = {
  paidOff: 'success',
  nothingDue: 'success',
  due: 'primary',
  dueToday: 'warning',
  overdue: 'error',
};

export function AmountDueTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { query, line } = useCredit();
  const rowProps = {
    icon: 'account-balance',
    title: t('credit.title'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Credit' }),
  } as const;

  if (!query.data && query.isFetching) return <Skeleton rowCount={1} />;
  if (!query.data) return <ListRow {...rowProps} subtitle={t('home.unavailable')} />;
  if (!line) {
    const subtitle = t(query.data.isCardholder ? 'credit.noLine.title' : 'credit.notLinked');
    return <ListRow {...rowProps} subtitle={subtitle} />;
  }

  const status = getDueStatus(line, today);
  const paymentState = findIncompletePayment(line, clock.getTimeMs())?.state;
  return (
    <ListRow
      {...rowProps}
      tone={TONES_BY_DUE_STATUS[status]}
      subtitle={t(`credit.dueStatus.${status}`, { date: formatDate(line.dueDate) })}
      value={line.minDueCents > 0 ? formatMoney(line.minDueCents) : undefined}
      valueColor={status === 'overdue' ? 'error' : 'textPrimary'}
      badges={
        paymentState && [
          {
            ...APPEARANCE_BY_PAYMENT_STATE[paymentState],
            label: t(`credit.states.${paymentState}.title`),
          },
        ]
      }
    />
  );
}
