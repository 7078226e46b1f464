import { localeSchema, type Locale } from '@nearlight/common';

/** The language of the public pages: the `lang` parameter, else the browser's, else English. */
export function getPageLocale(): Locale {
  const language = new URLSearchParams(location.search).get('lang') ?? navigator.language.slice(0, 2);
  return localeSchema.catch('en').parse(language);
}
