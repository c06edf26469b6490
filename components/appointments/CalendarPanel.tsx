import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';

/** Seven 44-point days, the calendar's padding and the screen's gutters. */
const MIN_INSET_WIDTH = 350;

/** Spans a narrow screen, so that each day stays a 44-point target. */
export function CalendarPanel({ children }: PropsWithChildren): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  return <Panel style={isNarrow && styles.fullWidth}>{children}</Panel>;
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACING.lg, borderRadius: 0 } });
