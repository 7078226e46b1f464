import { View } from 'react-native';
import { Skeleton, SkeletonGroup, useBottomInset } from '../shared';

/** Has the geometry of the messages and the composer, so that nothing moves when they arrive. */
export function ConversationSkeleton() {
  const paddingBottom = useBottomInset();
  return (
    <View className="flex-1 justify-end">
      <SkeletonGroup className="gap-3 p-4">
        <Skeleton className="h-11 w-3/5" />
        <Skeleton className="h-11 w-2/5" />
        <Skeleton className="h-11 w-2/3 self-end" />
        <Skeleton className="h-11 w-1/2" />
        <Skeleton className="h-11 w-2/5 self-end" />
      </SkeletonGroup>
      <View className="flex-row gap-2 border-t border-border bg-surface px-4 pt-3" style={{ paddingBottom }}>
        <Skeleton className="h-11 w-11" />
        <Skeleton className="h-11 flex-1" />
        <Skeleton className="h-11 w-11" />
      </View>
    </View>
  );
}
