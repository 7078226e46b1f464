import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../shared';

export function ConversationSkeleton() {
  return (
    <View className="flex-1 justify-end p-4">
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
