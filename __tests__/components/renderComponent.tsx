import { renderAsync } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/locales/i18n';

const i18n = createI18n('en');

function Providers({ children }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** Renders a part of the UI kit in English, without the rest of the app. */
export function renderComponent(element) {
  return renderAsync(element, { wrapper: Providers });
}
