import { useTranslation } from 'react-i18next';
import type { ProfileDraft } from '../../stores/profile/profileSetupStore';
import { Card, ExpandableText, SectionTitle, Text } from '../shared';
import { IntentionTags, InterestTags, LanguageTags } from './traitTags';

export function OwnProfileCard({ profile }: { profile: ProfileDraft }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      {profile.bio === '' ? (
        <Text color="textMuted">{t('profile.own.emptyBio')}</Text>
      ) : (
        <ExpandableText variant="quote" text={profile.bio} />
      )}
      <SectionTitle title={t('profile.fields.interests')} className="mt-2" />
      <InterestTags interests={profile.interests} />
      <SectionTitle title={t('profile.fields.intentions')} className="mt-2" />
      <IntentionTags intentions={profile.intentions} />
      <SectionTitle title={t('profile.fields.languages')} className="mt-2" />
      <LanguageTags languages={profile.languages} />
    </Card>
  );
}
