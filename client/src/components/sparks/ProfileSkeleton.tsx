import { View } from 'react-native';
import { BackButton, Card, Screen, Skeleton, SkeletonGroup, useProfileHeaderSize, useTopInset } from '../shared';

/** Has the geometry of ProfileDetail, so that nothing moves when the profile arrives. */
export function ProfileSkeleton() {
  const topInset = useTopInset();
  const { coverHeight, avatarSize } = useProfileHeaderSize();

  return (
    <Screen hasTopInset={false}>
      <View className="bg-border/70 px-5" style={{ height: coverHeight, paddingTop: topInset }}>
        <BackButton />
      </View>
      <View className="self-center rounded-full bg-background p-1" style={{ marginTop: -avatarSize / 2 - 4 }}>
        <View className="rounded-full bg-border/70" style={{ width: avatarSize, height: avatarSize }} />
      </View>
      <SkeletonGroup className="gap-3 px-5 pt-2">
        <Skeleton className="h-7 w-40 self-center" />
        <Skeleton className="h-3.5 w-56 self-center" />
        <Card className="gap-6">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-14 w-14" />
            <Skeleton className="h-4 w-1/2" />
          </View>
          {Array.from({ length: 4 }, (_, index) => (
            <Skeleton key={index} className="h-2.5 w-full" />
          ))}
        </Card>
      </SkeletonGroup>
    </Screen>
  );
}
