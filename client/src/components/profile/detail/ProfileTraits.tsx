import { getSharedIds, type ProfileCard } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../../hooks/account/useSession';
import { Text } from '../../shared';
import { InterestTags, LanguageTags } from '../traitTags';

function TraitSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" weight="bold">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The interests, with those that the viewer shares first, and the languages. */
export function ProfileTraits({ card }: { card: ProfileCard }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const sharedInterests = card.userId === profile.userId ? [] : getSharedIds(card.interests, profile.interests);
  const otherInterests = card.interests.filter((id) => !sharedInterests.includes(id));
  const hasSharedInterests = sharedInterests.length > 0;

  return (
    <>
      {hasSharedInterests && (
        <TraitSection title={t('profileDetail.sharedInterests')}>
          <InterestTags interests={sharedInterests} />
        </TraitSection>
      )}
      {otherInterests.length > 0 && (
        <TraitSection title={t(hasSharedInterests ? 'profileDetail.otherInterests' : 'profileDetail.interests')}>
          <InterestTags interests={otherInterests} tone="neutral" />
        </TraitSection>
      )}
      <TraitSection title={t('profileDetail.languages')}>
        <LanguageTags languages={card.languages} />
      </TraitSection>
    </>
  );
}
