import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { SafetyButton } from '../moderation/SafetyButton';
import { Skeleton, SkeletonGroup, ULTRA_BADGE, UserHeader } from '../shared';

interface SparkCardHeaderProps extends Pick<ComponentProps<typeof UserHeader>, 'details' | 'tag' | 'match'> {
  target: SparkTarget;
  isUltra: boolean;
  /** What a report from this card is about, besides the user. */
  reportContext?: Omit<ComponentProps<typeof SafetyButton>['target'], 'userId'>;
}

/** The other user's avatar, name and details, which open their profile. */
export function SparkCardHeader({ target, isUltra, reportContext, ...headerProps }: SparkCardHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = target;
  const { status, card } = useProfileCard(userId);

  if (status === 'loading') {
    return (
      <SkeletonGroup className="flex-row items-center gap-3">
        <Skeleton className="h-[46px] w-[46px]" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-3.5 w-2/5" />
          <Skeleton className="h-3 w-3/5" />
        </View>
      </SkeletonGroup>
    );
  }
  const user = card ?? { userId, displayName: t('notifications.unknownActor') };
  return (
    <UserHeader
      {...headerProps}
      user={user}
      avatarBadge={isUltra ? ULTRA_BADGE : undefined}
      accessibilityLabel={t('notifications.viewProfileOf', { name: user.displayName })}
      onPress={() => navigation.navigate('ProfileDetail', target)}
      action={<SafetyButton target={{ userId, ...reportContext }} name={user.displayName} />}
    />
  );
}
