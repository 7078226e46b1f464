import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/shared/useLoopProgress';
import { Card } from './Card';

const PULSE_DURATION_MS = 1600;

/** One placeholder shape. `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-full bg-border/70 ${className}`} />;
}

/** Pulses the shapes inside it, and announces them as one loading indicator. */
export function SkeletonGroup({ children, className = 'gap-3' }: { children: ReactNode; className?: string }) {
  const { t } = useTranslation();
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.55, 1]) }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('shared.loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** Placeholder cards with an avatar and two lines. `children` are added below the lines of each card. */
export function SkeletonList({ count = 4, children }: { count?: number; children?: ReactNode }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-12 w-12" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-2/5" />
              <Skeleton className="h-3 w-3/4" />
            </View>
          </View>
          {children}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
