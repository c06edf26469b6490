import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

/** A padded card that spaces its children. */
export function Panel({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, styles.padded, style]}>{children}</View>;
}

/** The blue card that holds a screen's main figure. Its text uses the colour `onHeader`. */
export function HighlightPanel({ children }: PropsWithChildren): ReactElement {
  return <Panel style={useStyles().highlighted}>{children}</Panel>;
}

/** A card of full-width rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.panel, styles.clipped]}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    panel: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
    padded: { gap: SPACING.lg, padding: SPACING.lg },
    highlighted: {
      gap: SPACING.xs,
      padding: SPACING.xxl,
      backgroundColor: colors.headerBackground,
    },
    clipped: { overflow: 'hidden' },
    divider: { height: 1, backgroundColor: colors.divider },
  }),
);
