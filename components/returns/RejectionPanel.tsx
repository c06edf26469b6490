import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { getRejectionCause, getResubmissionDeadline } from '@/domain/returns/rejection';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { useToday } from '@/hooks/useToday';

function TitledParagraph({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.paragraph}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

export function RejectionPanel({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const deadline = getResubmissionDeadline(taxReturn, useToday());
  const { rejectCode, rejectReason } = taxReturn;
  const cause = getRejectionCause(rejectCode);
  return (
    <Panel>
      {rejectReason !== null && (
        <Banner
          tone="error"
          title={
            rejectCode ? t('returns.rejection.code', { rejectCode }) : t('returns.rejection.reason')
          }
          message={rejectReason}
        />
      )}
      <TitledParagraph
        title={t('returns.rejection.meaning')}
        text={t(`returns.causes.${cause}.meaning`)}
      />
      <TitledParagraph
        title={t('returns.rejection.nextStep')}
        text={t(`returns.causes.${cause}.nextStep`)}
      />
      <TitledParagraph
        title={t('returns.rejection.when')}
        text={
          deadline
            ? t('returns.rejection.deadline', { date: formatDate(deadline) })
            : t('returns.rejection.noDeadline')
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ paragraph: { gap: SPACING.xs } });
