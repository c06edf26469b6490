import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { es } from './es';

export type Language = 'en' | 'es';

/** `errors` merges the `errors` section of every feature's file, keyed by error code. */
type Translation = typeof en & { errors: { internal: string } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export function buildTranslation(language: Language): Translation {
  const features = { en, es }[language];
  const errorSections = Object.values(features).map((feature) =>
    'errors' in feature ? feature.errors : {},
  );
  return { ...features, errors: Object.assign({}, ...errorSections) };
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: buildTranslation(language) } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return instance;
}
