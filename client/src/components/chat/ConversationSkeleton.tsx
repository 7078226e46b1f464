import { View } from 'react-native';
import { Skeleton, SkeletonGroup, useBottomInset } from '../shared';

export function ConversationSkeleton() {
  const paddingBottom = useBottomInset();
  return (
    <View className="flex-1 justify-end px-4" style={{ paddingBottom }}>
      <SkeletonGroup>
        <Skeleton className="h-11 w-3/5" />
        <Skeleton className="h-11 w-2/5" />
        <Skeleton className="h-11 w-2/3 self-end" />
        <Skeleton className="h-11 w-1/2" />
        <Skeleton className="h-11 w-2/5 self-end" />
      </SkeletonGroup>
    </View>
  );
}
