import { View } from 'react-native';
import { BackButton, Screen, Skeleton, SkeletonGroup, useProfileHeaderSize, useTopInset } from '../../shared';

/** Has the geometry of ProfileDetail, so that nothing moves when the profile arrives. */
export function ProfileSkeleton() {
  const topInset = useTopInset();
  const { coverHeight, avatarSize } = useProfileHeaderSize();

  return (
    <Screen hasTopInset={false}>
      <View className="bg-border/70 px-5" style={{ height: coverHeight, paddingTop: topInset }}>
        <BackButton />
      </View>
      <View className="ml-4 self-start rounded-full bg-background p-1" style={{ marginTop: -avatarSize / 2 - 2 }}>
        <View className="rounded-full bg-border/70" style={{ width: avatarSize, height: avatarSize }} />
      </View>
      <SkeletonGroup className="gap-3 px-5 pt-3">
        <Skeleton className="h-7 w-40" />
        <Skeleton className="h-3.5 w-56" />
        <Skeleton className="mt-3 h-5 w-full" />
        <Skeleton className="h-5 w-full" />
        <Skeleton className="h-5 w-3/5" />
        <View className="mt-4 flex-row gap-1.5">
          <Skeleton className="h-8 w-20" />
          <Skeleton className="h-8 w-28" />
          <Skeleton className="h-8 w-20" />
        </View>
      </SkeletonGroup>
    </Screen>
  );
}
