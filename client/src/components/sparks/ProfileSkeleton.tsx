import { View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../shared';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-5 pt-4">
      <View className="items-center gap-3 pb-2">
        <Skeleton className="h-28 w-28" />
        <Skeleton className="h-7 w-40" />
        <Skeleton className="h-3.5 w-56" />
      </View>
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
  );
}
