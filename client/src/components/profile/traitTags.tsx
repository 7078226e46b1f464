import type { Intention, Interest, Language } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INTENTION_ICONS, INTEREST_ICONS } from '../../constants/profileIcons';
import { Tag, type Tone } from '../shared';

const TAG_LIST_CLASS_NAME = 'flex-row flex-wrap gap-1.5';

export function InterestTags({ interests, tone = 'primary' }: { interests: Interest[]; tone?: Tone }) {
  const { t } = useTranslation();
  return (
    <View className={TAG_LIST_CLASS_NAME}>
      {interests.map((id) => (
        <Tag key={id} size="large" tone={tone} icon={INTEREST_ICONS[id]} label={t(`profile.interests.${id}`)} />
      ))}
    </View>
  );
}

export function IntentionTags({ intentions }: { intentions: Intention[] }) {
  const { t } = useTranslation();
  return (
    <View className={TAG_LIST_CLASS_NAME}>
      {intentions.map((id) => (
        <Tag key={id} size="large" tone="info" icon={INTENTION_ICONS[id]} label={t(`profile.intentions.${id}`)} />
      ))}
    </View>
  );
}

export function LanguageTags({ languages }: { languages: Language[] }) {
  const { t } = useTranslation();
  return (
    <View className={TAG_LIST_CLASS_NAME}>
      {languages.map((id) => (
        <Tag key={id} size="large" label={t(`profile.languages.${id}`)} />
      ))}
    </View>
  );
}
