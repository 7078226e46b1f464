import { ACCENT_GRADIENTS, SHADOWS, type Gradient } from '@nearlight/common';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { IconName } from '../../constants/icons';
import { useColors } from '../../hooks/shared/useColors';
import { useSparkOverlayStore, type BurstKind } from '../../stores/sparks/sparkOverlayStore';
import { GradientFill, Icon } from '../shared';

const DURATION_MS = 1100;
const RAY_COUNT = 16;
const DISC_SIZE = 96;
const RAY_COLORS = Object.values(ACCENT_GRADIENTS).map(([lightColor]) => lightColor);

const APPEARANCES: Record<BurstKind, { icon: IconName; gradient: Gradient }> = {
  sent: { icon: 'flash', gradient: ACCENT_GRADIENTS.plum },
  ultra: { icon: 'star', gradient: ACCENT_GRADIENTS.amber },
  accepted: { icon: 'chatbubbles', gradient: ACCENT_GRADIENTS.teal },
};

function Ray({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const isLong = index % 2 === 0;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.7, 0.95, 1], [0, 1, 1, 0, 0]),
    transform: [
      { rotate: `${(index * 360) / RAY_COUNT}deg` },
      { translateY: -interpolate(progress.get(), [0, 1], [30, isLong ? 150 : 112]) },
      { scaleY: interpolate(progress.get(), [0, 0.4, 1], [0.6, 1, 0.4]) },
    ],
  }));
  const rayStyle = { height: isLong ? 28 : 10, backgroundColor: RAY_COLORS[index % RAY_COLORS.length] };
  return <Animated.View style={[styles.ray, rayStyle, animatedStyle]} />;
}

function Burst({ kind }: { kind: BurstKind }) {
  const { icon, gradient } = APPEARANCES[kind];
  const colors = useColors();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.9, 1], [0, 0.85, 0.85, 0]),
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [0.7, 0, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.6, 3.2]) }],
  }));
  const discStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.92, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.3, 0.5, 0.92, 1], [0.3, 1.15, 1, 1, 0.8]) }],
  }));

  return (
    <View aria-hidden testID="spark-burst" className="pointer-events-none absolute inset-0 items-center justify-center">
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, backdropStyle]} />
      <Animated.View style={[styles.circle, { borderWidth: 2, borderColor: gradient[0] }, ringStyle]} />
      {Array.from({ length: RAY_COUNT }, (_, index) => (
        <Ray key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={[styles.circle, { boxShadow: SHADOWS.floating }, discStyle]}>
        <View className="flex-1 items-center justify-center overflow-hidden rounded-full">
          <GradientFill gradient={gradient} />
          <Icon name={icon} size={DISC_SIZE / 2} color="onHero" />
        </View>
      </Animated.View>
    </View>
  );
}

/** Plays once, above every screen, when a Spark is sent or accepted. */
export function SparkBurst() {
  const burst = useSparkOverlayStore((state) => state.burst);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (burst === null) return;
    const timeout = setTimeout(() => useSparkOverlayStore.setState({ burst: null }), DURATION_MS);
    return () => clearTimeout(timeout);
  }, [burst]);

  return burst === null || isMotionReduced ? null : <Burst key={burst.startedAt} kind={burst.kind} />;
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', width: DISC_SIZE, height: DISC_SIZE, borderRadius: DISC_SIZE / 2 },
  ray: { position: 'absolute', width: 7, borderRadius: 4 },
});
