import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePreferences } from '@/contexts/PreferencesContext';
import { APPEARANCE_CHOICES, LANGUAGE_CHOICES } from '@/services/preferences';

import { SettingsSection } from './SettingsSection';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <SettingsSection title={t('settings.preferences')}>
      <ReminderSwitch />
      <Panel>
        <Field label={t('settings.language.title')}>
          <SegmentedControl
            label={t('settings.language.title')}
            options={LANGUAGE_CHOICES.map((value) => ({
              value,
              label: t(`settings.language.${value}`),
            }))}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
        </Field>
        <Field label={t('settings.appearance.title')}>
          <SegmentedControl
            label={t('settings.appearance.title')}
            options={APPEARANCE_CHOICES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={preferences.appearance}
            onChange={(appearance) => updatePreferences({ appearance })}
          />
        </Field>
      </Panel>
    </SettingsSection>
  );
}
