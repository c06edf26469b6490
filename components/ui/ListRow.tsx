import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, IconCircle, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  valueColor?: ColorName;
  badges?: BadgeProps[];
  /** A second control. It is a sibling of the row's button, so a screen reader reaches both. */
  accessory?: ReactNode;
  onPress?(): void;
}

/** Large text gets more lines, so that a title is truncated at about the same word. */
function getTitleLineLimit(): number {
  return Math.ceil(2 * PixelRatio.getFontScale());
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  valueColor,
  badges = [],
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const label = [title, subtitle, value, ...badges.map((badge) => badge.label)]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={getTitleLineLimit()} style={styles.title}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="bodyStrong" color={valueColor}>
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.content}>
          {content}
          {!accessory && <Icon name="chevron-right" size={20} color="textTertiary" />}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingRight: SPACING.md,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingLeft: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    text: { flex: 1, gap: 2 },
    // With large text, the value wraps below the title.
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
  }),
);
