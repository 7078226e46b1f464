import { getSharedIds, type ProfileCard } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/account/useSession';
import { InterestTags, LanguageTags } from '../profile/traitTags';
import { Card, SectionTitle, Text } from '../shared';

export function ProfileAboutCard({ card }: { card: ProfileCard }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const sharedInterests = card.userId === profile.userId ? [] : getSharedIds(card.interests, profile.interests);
  const otherInterests = card.interests.filter((id) => !sharedInterests.includes(id));
  const hasSharedInterests = sharedInterests.length > 0;

  return (
    <Card className="gap-2">
      {card.bio !== '' && (
        <Text variant="quote" className="mb-2">
          {card.bio}
        </Text>
      )}
      {hasSharedInterests && (
        <>
          <SectionTitle title={t('sparks.profile.sharedInterests')} />
          <InterestTags interests={sharedInterests} />
        </>
      )}
      {otherInterests.length > 0 && (
        <>
          <SectionTitle
            title={t(hasSharedInterests ? 'sparks.profile.otherInterests' : 'profile.fields.interests')}
            className={hasSharedInterests ? 'mt-2' : ''}
          />
          <InterestTags interests={otherInterests} tone="neutral" />
        </>
      )}
      <SectionTitle title={t('profile.fields.languages')} className="mt-2" />
      <LanguageTags languages={card.languages} />
    </Card>
  );
}
