import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useErrorTranslation } from '@/hooks/useErrorTranslation';

import { Announcement } from './Announcement';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const ICONS_BY_TONE: Record<Tone, IconName> = {
  primary: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  error: 'error-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  actions?: ButtonProps[];
  trailing?: ReactNode;
}

/** A screen reader speaks it when it appears, unless its tone is `primary`. */
export function Banner({
  tone,
  message,
  title,
  icon = ICONS_BY_TONE[tone],
  actions,
  trailing,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isAlert = tone !== 'primary';
  return (
    <View
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] }]}
    >
      {isAlert && <Announcement key={tone} message={title ? `${title}. ${message}` : message} />}
      <View style={styles.content}>
        <Icon name={icon} size={20} color={tone} />
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="secondary">{message}</AppText>
        </View>
        {trailing}
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

/** Explains a thrown `error`. Renders nothing while it is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { translateError } = useErrorTranslation();
  if (!error) return null;
  const message = translateError(error);
  return <Banner key={message} tone="error" message={message} />;
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1, borderRadius: RADIUS.button },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.sm,
  },
});
