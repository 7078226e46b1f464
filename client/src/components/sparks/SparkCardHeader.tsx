import type { ProfileCard } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { SafetyButton } from '../moderation/SafetyButton';
import { Avatar, DetailLine, Skeleton, Tag, Text, ULTRA_BADGE, VerifiedBadge, type Tone } from '../shared';

interface SparkCardHeaderProps {
  target: SparkTarget;
  /** Undefined until it has loaded. */
  card: ProfileCard | undefined;
  details: (string | null)[];
  isUltra: boolean;
  /** Rendered before `details`. */
  tag?: { label: string; tone?: Tone };
  /** What a report from this card is about, besides the user. */
  reportContext?: Omit<ComponentProps<typeof SafetyButton>['target'], 'userId'>;
}

/** The other user's avatar, name and details, which open their profile. */
export function SparkCardHeader({ target, card, details, isUltra, tag, reportContext }: SparkCardHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={t('sparks.inbox.openProfile', { name: card?.displayName ?? t('sparks.unknownName') })}
        accessibilityHint={[tag?.label, ...details].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ProfileDetail', target)}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        {card ? (
          <Avatar user={card} badge={isUltra ? ULTRA_BADGE : { icon: 'flash' }} />
        ) : (
          <Skeleton className="h-12 w-12" />
        )}
        <View className="flex-1 gap-0.5">
          {card ? (
            <View className="flex-row items-center gap-1.5">
              <Text variant="strong" numberOfLines={1} className="shrink">
                {t('pulse.nameAndAge', { name: card.displayName, age: card.age })}
              </Text>
              {card.verified && <VerifiedBadge />}
            </View>
          ) : (
            <Skeleton className="my-1 h-3.5 w-2/5" />
          )}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {tag && <Tag {...tag} />}
            <DetailLine phrases={details} />
          </View>
        </View>
      </Pressable>
      {card && (
        <SafetyButton target={{ userId: card.userId, ...reportContext }} name={card.displayName} className="-mr-2" />
      )}
    </View>
  );
}
