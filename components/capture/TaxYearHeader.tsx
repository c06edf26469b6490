import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';

import { TaxYearTotals, type TaxYearTotalsProps } from './TaxYearTotals';

export function TaxYearHeader({ taxYear, totals }: TaxYearTotalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <SectionTitle title={t('capture.taxYear', { taxYear })} />
        <Touchable
          aria-label={t('summary.title', { taxYear })}
          onPress={() => navigation.navigate('YearSummary', { taxYear })}
          style={styles.link}
        >
          <AppText variant="label" color="primary">
            {t('summary.link')}
          </AppText>
          <Icon name="chevron-right" size={20} color="primary" />
        </Touchable>
      </View>
      <TaxYearTotals taxYear={taxYear} totals={totals} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingTop: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: { flexDirection: 'row', alignItems: 'center' },
});
