// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { isolateText, localeSchema, type Locale } from '@nearlight/common';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// i18next would interpret "{{name}}" or "$t(key)" inside an interpolated value. These control characters, which
// normalizeText removes from users' text, substitute for "{" and "$" until interpolation is complete.
const ESCAPED_BRACE = '\u0001';
const ESCAPED_DOLLAR = '\u0002';

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use({
    type: 'postProcessor',
    name: 'unescapeValues',
    process: (text: string) => text.replaceAll(ESCAPED_BRACE, '{').replaceAll(ESCAPED_DOLLAR, '$'),
  })
  .init({
    resources: { en: { translation: en }, de: { translation: de } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {
      escape: (value) => isolateText(value).replaceAll('{', ESCAPED_BRACE).replaceAll('$', ESCAPED_DOLLAR),
    },
    postProcess: 'unescapeValues',
  });

/** Returns the language that the app is showing. */
export function getLocale(): Locale {
  return localeSchema.parse(i18n.language);
}
