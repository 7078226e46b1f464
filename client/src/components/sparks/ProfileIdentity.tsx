import type { DistanceBand, ProfileCard } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BandSheet } from '../pulse/BandSheet';
import { ProfileHeading, Text } from '../shared';

interface ProfileIdentityProps {
  card: ProfileCard;
  band: DistanceBand | null;
  isGold: boolean;
}

/** Another user's heading, with their band and intentions. */
export function ProfileIdentity({ card, band, isGold }: ProfileIdentityProps) {
  const { t } = useTranslation();
  const [isBandSheetVisible, setIsBandSheetVisible] = useState(false);
  const details = [
    band && t('pulse.band', { band }),
    card.intentions.map((id) => t(`profile.intentions.${id}`)).join(', '),
  ];
  const detailText = (
    <Text variant="label" weight="medium" color="textMuted" className="text-center">
      {details.filter(Boolean).join(' · ')}
    </Text>
  );

  return (
    <View className="items-center">
      <ProfileHeading user={card} age={card.age} isVerified={card.verified} isOnline={card.online} isGold={isGold} />
      {band === null ? (
        detailText
      ) : (
        <Pressable role="button" hitSlop={12} onPress={() => setIsBandSheetVisible(true)} className="active:opacity-60">
          {detailText}
        </Pressable>
      )}
      <BandSheet isVisible={isBandSheetVisible} onClose={() => setIsBandSheetVisible(false)} />
    </View>
  );
}
