import type { DistanceBand } from '@nearlight/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useNowSelector } from '../../hooks/useNow';
import { formatRelativeTime } from '../../locales/format';
import { BandSheet } from '../pulse/BandSheet';
import { Avatar, Text, VerifiedBadge, type AvatarUser } from '../shared';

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
  const bandText = band === null ? null : t('pulse.band', { band });
  const rowClassName = 'min-h-11 flex-1 flex-row items-center gap-2.5';

  const content = (
    <>
      <Avatar user={user} size={40} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text weight="bold" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {user.verified && <VerifiedBadge />}
        </View>
        <Text variant="footnote" color="textMuted">
          {bandText !== null && (
            <>
              <Text variant="footnote" color="textMuted" onPress={() => setIsExplainingBands(true)}>
                {bandText}
              </Text>
              {' · '}
            </>
          )}
          {age}
        </Text>
      </View>
    </>
  );

  return (
    <View className="-mr-2 flex-row items-center">
      {onPress === undefined ? (
        <View className={rowClassName}>{content}</View>
      ) : (
        <Pressable
          role="button"
          aria-label={t('moments.openProfile', { name })}
          accessibilityHint={[bandText, age].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          className={`active:opacity-60 ${rowClassName}`}
        >
          {content}
        </Pressable>
      )}
      {action}
      <BandSheet isVisible={isExplainingBands} onClose={() => setIsExplainingBands(false)} />
    </View>
  );
}
