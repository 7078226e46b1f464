import type { DistanceBand, ProfileCard } from '@nearlight/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsUserOnline } from '../../../hooks/profile/useIsUserOnline';
import { BandSheet } from '../../pulse/BandSheet';
import { Avatar, DetailLine, getNameVariant, UserName, useProfileHeaderSize } from '../../shared';

interface ProfileIdentityProps {
  card: ProfileCard;
  band: DistanceBand | null;
  /** Drawn opposite the avatar. */
  accessory: ReactNode;
}

/** The avatar, which overlaps the cover above it, with the name, gender, band and intentions. */
export function ProfileIdentity({ card, band, accessory }: ProfileIdentityProps) {
  const { t } = useTranslation();
  const { avatarSize } = useProfileHeaderSize();
  const isOnline = useIsUserOnline(card);
  const [isBandSheetVisible, setIsBandSheetVisible] = useState(false);
  const detailLine = (
    <DetailLine
      variant="label"
      phrases={[
        card.gender && t(`profile.genders.${card.gender}`),
        band && t('pulse.band', { band }),
        card.intentions.map((id) => t(`profile.intentions.${id}`)).join(', '),
      ]}
    />
  );

  return (
    <View>
      <View className="mb-1 flex-row items-end justify-between gap-3" style={{ marginTop: -avatarSize / 2 - 2 }}>
        <View
          accessible={isOnline}
          role={isOnline ? 'img' : undefined}
          aria-label={isOnline ? t('pulse.online') : undefined}
          className="-ml-1"
        >
          <Avatar user={card} size={avatarSize} ring="background" isOnline={isOnline} />
        </View>
        <View className="shrink" style={{ marginTop: avatarSize / 2 + 10 }}>
          {accessory}
        </View>
      </View>
      <UserName role="heading" user={card} variant={getNameVariant(card.displayName)} />
      {band === null ? (
        detailLine
      ) : (
        <Pressable
          role="button"
          accessibilityHint={t('pulse.bands.open')}
          hitSlop={12}
          onPress={() => setIsBandSheetVisible(true)}
          className="active:opacity-60"
        >
          {detailLine}
        </Pressable>
      )}
      <BandSheet isVisible={isBandSheetVisible} onClose={() => setIsBandSheetVisible(false)} />
    </View>
  );
}
