import { localeSchema, type Locale } from '@nearlight/common';
import { useTranslation } from 'react-i18next';

/** The language that the app is showing. The component renders when it changes. */
export function useLocale(): Locale {
  return localeSchema.parse(useTranslation().i18n.language);
}
