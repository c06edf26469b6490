import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName, Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';
import { Panel } from './Panel';

interface DetailHeaderProps {
  icon: IconName;
  tone: Tone;
  title: string;
  value?: string;
  valueColor?: ColorName;
  message?: string;
}

/** The first panel of a detail screen. */
export function DetailHeader({
  icon,
  tone,
  title,
  value,
  valueColor,
  message,
}: DetailHeaderProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <IconCircle name={icon} tone={tone} size={64} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {value ? (
        <AppText variant="balance" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      ) : null}
      {message ? (
        <AppText variant="secondary" color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xxl },
});
