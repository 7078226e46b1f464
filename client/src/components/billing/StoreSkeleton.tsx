import { View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../shared';

const THREE_COLUMNS = [0, 1, 2];

export function StoreSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[46px] w-full" />
      <Card className="gap-4 py-6">
        <Skeleton className="h-6 w-1/2" />
        {['w-3/5', 'w-4/5', 'w-3/4', 'w-2/3'].map((width) => (
          <Skeleton key={width} className={`h-3.5 ${width}`} />
        ))}
        <View className="flex-row gap-2">
          {THREE_COLUMNS.map((index) => (
            <View key={index} className="h-20 flex-1 rounded-button bg-border/70" />
          ))}
        </View>
        <View className="h-14 rounded-button bg-border/70" />
      </Card>
      <View className="mt-6 flex-row gap-2">
        {THREE_COLUMNS.map((index) => (
          <Card key={index} className="flex-1 items-center gap-3">
            <Skeleton className="h-6 w-10" />
            <Skeleton className="h-3 w-14" />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}
