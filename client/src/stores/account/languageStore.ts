import { localeSchema, type Locale } from '@nearlight/common';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { readSavedState, writeSavedState } from '../../core/savedState';
import { i18n } from '../../locales/i18n';

const STORAGE_KEY = 'nearlight/language';

/** `selectedLocale` is null while the app follows the device. It belongs to the device, not to an account. */
export const useLanguageStore = create<{ selectedLocale: Locale | null }>(() => ({ selectedLocale: null }));

function getDeviceLocale(): Locale {
  const supportedLocales = getLocales().map(({ languageCode }) => localeSchema.safeParse(languageCode).data);
  return supportedLocales.find((locale) => locale !== undefined) ?? 'en';
}

export async function applyLanguage(): Promise<void> {
  const locale = useLanguageStore.getState().selectedLocale ?? getDeviceLocale();
  if (locale !== i18n.language) await i18n.changeLanguage(locale);
}

export async function selectLanguage(selectedLocale: Locale | null): Promise<void> {
  useLanguageStore.setState({ selectedLocale });
  await Promise.all([applyLanguage(), writeSavedState(STORAGE_KEY, selectedLocale)]);
}

export async function restoreLanguage(): Promise<void> {
  useLanguageStore.setState({ selectedLocale: await readSavedState(STORAGE_KEY, localeSchema.nullable()) });
  await applyLanguage();
}
