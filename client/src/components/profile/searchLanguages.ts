import { languageSchema, type Language } from '@nearlight/common';

const NATIVE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  ar: 'العربية',
  bn: 'বাংলা',
  bg: 'Български',
  zh: '中文',
  hr: 'Hrvatski',
  cs: 'Čeština',
  da: 'Dansk',
  nl: 'Nederlands',
  fi: 'Suomi',
  fr: 'Français',
  el: 'Ελληνικά',
  he: 'עברית',
  hi: 'हिन्दी',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  ku: 'Kurdî',
  no: 'Norsk',
  fa: 'فارسی',
  pl: 'Polski',
  pt: 'Português',
  pa: 'ਪੰਜਾਬੀ',
  ro: 'Română',
  ru: 'Русский',
  sr: 'Српски Srpski',
  sk: 'Slovenčina',
  es: 'Español',
  sw: 'Kiswahili',
  sv: 'Svenska',
  tl: 'Filipino',
  ta: 'தமிழ்',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
};

function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Matches `query` against each language's displayed and native name, ignoring case and accents. Sorts by name. */
export function searchLanguages(query: string, getName: (language: Language) => string): Language[] {
  return languageSchema.options
    .filter((language) => foldText(`${getName(language)} ${NATIVE_NAMES[language]}`).includes(foldText(query)))
    .sort((first, second) => foldText(getName(first)).localeCompare(foldText(getName(second))));
}
