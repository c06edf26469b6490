import { createContext, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/locales/i18n';
import { createDateFormatter, type DateFormatter } from '@/utils/formatDate';

import { useDependencies } from './DependenciesContext';
import { usePreferences } from './PreferencesContext';
import { useRequiredContext } from './useRequiredContext';

const DateFormatterContext = createContext<DateFormatter | null>(null);

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useDependencies();
  const { preferences } = usePreferences();
  const systemLanguage = device.getLanguageCode() === 'es' ? 'es' : 'en';
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const dateFormatter = useMemo(() => createDateFormatter(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <DateFormatterContext value={dateFormatter}>{children}</DateFormatterContext>
    </I18nextProvider>
  );
}

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(DateFormatterContext, 'DateFormatterContext');
}
