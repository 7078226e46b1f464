import { countCharacters, type DistanceBand, type ProfileCard } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BandSheet } from '../pulse/BandSheet';
import { Avatar, Text, VerifiedBadge } from '../shared';

/** A longer name is set in smaller type. */
const MAX_DISPLAY_SIZE_LENGTH = 12;

interface ProfileIdentityProps {
  card: ProfileCard;
  band: DistanceBand | null;
  isGold: boolean;
}

/** The avatar, which overlaps the cover above it, with the name, band and intentions. */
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
    <View className="-mt-14 items-center">
      <View
        accessible={card.online}
        role={card.online ? 'img' : undefined}
        aria-label={card.online ? t('sparks.profile.online') : undefined}
      >
        <Avatar user={card} size={104} ring={isGold ? 'gold' : 'background'} isOnline={card.online} />
      </View>
      <View className="mt-1 flex-row items-center gap-2">
        <Text
          role="heading"
          variant={countCharacters(card.displayName) > MAX_DISPLAY_SIZE_LENGTH ? 'heading' : 'display'}
          className="shrink text-center"
        >
          {t('pulse.nameAndAge', { name: card.displayName, age: card.age })}
        </Text>
        {card.verified && <VerifiedBadge size={20} />}
      </View>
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
