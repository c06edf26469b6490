import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

/** The title above a panel. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  );
}

/** The grey band above a group of full-width rows in a list. */
export function SectionHeader({ title, value }: { title: string; value?: string }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
