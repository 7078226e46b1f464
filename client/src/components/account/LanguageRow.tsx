import { localeSchema } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLanguage, useLanguageStore } from '../../stores/account/languageStore';
import { ChoiceRow, ListRow, RowGroup, Sheet } from '../shared';

/** Null follows the device. */
const LANGUAGE_OPTIONS = [null, ...localeSchema.options];

export function LanguageRow() {
  const { t } = useTranslation();
  const selectedLocale = useLanguageStore((state) => state.selectedLocale);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('account.language.title')}
        value={t(`account.language.${selectedLocale ?? 'device'}`)}
        onPress={() => setIsPicking(true)}
      />
      <Sheet isVisible={isPicking} onClose={() => setIsPicking(false)} title={t('account.language.title')}>
        <RowGroup>
          {LANGUAGE_OPTIONS.map((locale) => (
            <ChoiceRow
              key={locale ?? 'device'}
              title={t(`account.language.${locale ?? 'device'}`)}
              isSelected={locale === selectedLocale}
              onPress={() => {
                setIsPicking(false);
                void selectLanguage(locale);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
