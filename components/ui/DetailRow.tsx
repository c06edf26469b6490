import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its value, inside a `Panel`. A long value wraps below the label. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={valueColor} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
