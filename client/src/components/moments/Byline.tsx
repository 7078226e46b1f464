import type { DistanceBand } from '@nearlight/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useNowSelector } from '../../hooks/shared/useNow';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { formatRelativeTime } from '../../locales/format';
import { BandSheet } from '../pulse/BandSheet';
import { Avatar, Text, UserName, type AvatarUser } from '../shared';

interface BylineProps {
  user: AvatarUser & { verified: boolean };
  /** Replaces the user's name. */
  name?: string;
  band: DistanceBand | null;
  createdAt: number;
  /** Opens the user's profile. */
  onPress?: () => void;
  action: ReactNode;
}

/** The top row of a Moment or a reply: who wrote it, how far away and when. */
export function Byline({ user, name = user.displayName, band, createdAt, onPress, action }: BylineProps) {
  const { t } = useTranslation();
  const age = useNowSelector((now) => formatRelativeTime(createdAt, now));
  const [isExplainingBands, setIsExplainingBands] = useState(false);
  const isStacked = useWindowSize().isExtremelyNarrow;
  const authorClassName = 'min-h-11 flex-row gap-2.5 pt-0.5';
  const author = (
    <>
      <Avatar user={user} size={40} />
      {/* The bottom padding is the space of the second line, which is a sibling so that the band can be a button. */}
      <UserName user={{ displayName: name, verified: user.verified }} className="flex-1 self-start pb-5" />
    </>
  );

  // The band's touch target is 44 points high. The negative margin lets it overlap the text below the byline.
  return (
    <View className="z-10 -mb-6 -mr-2 flex-row items-start">
      <View className="flex-1">
        {onPress === undefined ? (
          <View className={authorClassName}>{author}</View>
        ) : (
          <Pressable
            role="button"
            aria-label={t('moments.openProfile', { name })}
            onPress={() => onPress()}
            className={`active:opacity-60 ${authorClassName}`}
          >
            {author}
          </Pressable>
        )}
        <View className={`-mt-5 ml-[50px] self-start ${isStacked ? '' : 'flex-row'}`}>
          {band !== null && (
            <Pressable
              role="button"
              accessibilityHint={t('pulse.bands.open')}
              onPress={() => setIsExplainingBands(true)}
              className={`pb-7 active:opacity-60 ${isStacked ? 'z-10 -mb-7' : ''}`}
            >
              <Text variant="footnote" color="textMuted">
                {t('pulse.band', { band })}
              </Text>
            </Pressable>
          )}
          <Text variant="footnote" color="textMuted" className="shrink pb-7">
            {band === null || isStacked ? age : `\u00a0· ${age}`}
          </Text>
        </View>
      </View>
      {action}
      <BandSheet isVisible={isExplainingBands} onClose={() => setIsExplainingBands(false)} />
    </View>
  );
}
