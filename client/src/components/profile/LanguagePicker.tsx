import type { Language } from '@nearlight/common';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Note, TextField } from '../shared';
import { searchLanguages } from './searchLanguages';
import { toggleItem } from './toggleItem';

interface LanguagePickerProps {
  languages: Language[];
  onChange: (languages: Language[]) => void;
}

export function LanguagePicker({ languages, onChange }: LanguagePickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that a chip does not move when it is pressed.
  const [pinnedCodes] = useState(() => [...languages, ...getLocales().map(({ languageCode }) => languageCode), 'en']);
  const results = searchLanguages(query, (language) => t(`profile.languages.${language}`));
  const orderedResults = [
    ...results.filter((language) => pinnedCodes.includes(language)),
    ...results.filter((language) => !pinnedCodes.includes(language)),
  ];

  return (
    <View className="gap-4">
      <TextField
        isLabelHidden
        label={t('profile.fields.searchLanguages')}
        placeholder={t('profile.fields.searchLanguages')}
        icon="search-outline"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {results.length === 0 && <Note icon="language-outline" text={t('profile.fields.noLanguageFound')} />}
      <View className="flex-row flex-wrap gap-2">
        {orderedResults.map((language) => (
          <Chip
            key={language}
            label={t(`profile.languages.${language}`)}
            isSelected={languages.includes(language)}
            onPress={() => onChange(toggleItem(languages, language))}
          />
        ))}
      </View>
    </View>
  );
}
