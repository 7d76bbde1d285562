// Hermes has no Intl.PluralRules; without it i18next treats French 0 as plural.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import english from './locales/en.json';
import spanish from './locales/es.json';
import french from './locales/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: {
      en: { translation: english },
      fr: { translation: french },
      es: { translation: spanish },
    },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt track names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
