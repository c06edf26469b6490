import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { Schedule } from '@/domain/locations/openingHours';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';

import { getOpenStatusBadge } from './locationBadges';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

export function HoursPanel({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { formatDayHours } = useOfficeTimeFormatter();
  const openStatusBadge = getOpenStatusBadge(t, schedule, useCurrentTimeMs());
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <SectionTitle title={t('locations.hours.title')} />
        <View>{openStatusBadge && <Badge {...openStatusBadge} />}</View>
      </View>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <DetailRow
          key={weekday}
          label={t(`locations.weekdays.${weekday}`)}
          value={formatDayHours(schedule.hours ?? [], weekday)}
        />
      ))}
      <AppText variant="secondary" color="textSecondary">
        {t('locations.hours.localTime')}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
});
