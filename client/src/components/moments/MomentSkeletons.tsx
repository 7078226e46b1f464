import { View } from 'react-native';
import { Skeleton, SkeletonList } from '../shared';

export function MomentSkeletons({ count }: { count: number }) {
  return (
    <SkeletonList count={count}>
      <Skeleton className="mt-1 h-4 w-full" />
      <Skeleton className="h-4 w-2/3" />
      <View className="flex-row items-center justify-between">
        <Skeleton className="h-3 w-24" />
        <Skeleton className="h-10 w-24" />
      </View>
    </SkeletonList>
  );
}
