import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '../../hooks/shared/useColors';
import { useLoopProgress } from '../../hooks/shared/useLoopProgress';

const SWEEP_DURATION_MS = 9000;
const SWEEP_ANGLE = Math.PI / 4;

/** `start` and `span` are in degrees. A half sweep skips the lower half, and restarts while it is clipped there. */
const SWEEP_RANGES = { full: { start: 0, span: 360 }, half: { start: -150, span: 255 } };

function RadarSweep({ size, isHalf }: { size: number; isHalf: boolean }) {
  const colors = useColors();
  const gradientId = useId();
  const progress = useLoopProgress(SWEEP_DURATION_MS);
  const { start, span } = isHalf ? SWEEP_RANGES.half : SWEEP_RANGES.full;
  // Progress 0 is the upright position, which is the one shown under reduced motion.
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${start + ((progress.get() * span - start) % span)}deg` }],
  }));
  const radius = size / 2;
  const edgeX = radius + radius * Math.sin(SWEEP_ANGLE);
  const edgeY = radius - radius * Math.cos(SWEEP_ANGLE);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.2" x2="0.9" y2="0.55">
            <Stop offset={0} stopColor={colors.heroAccent} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.heroAccent} stopOpacity={0.32} />
          </LinearGradient>
        </Defs>
        <Path
          d={`M${radius} ${radius} V0 A${radius} ${radius} 0 0 1 ${edgeX} ${edgeY} Z`}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </Animated.View>
  );
}

interface RadarRingsProps {
  size: number;
  /** Each ring's radius as a fraction of the outer radius. */
  ringRatios?: readonly number[];
  isSweeping?: boolean;
  /** True when the parent clips the lower half. */
  isHalf?: boolean;
}

/** The radar's rings, sweep and centre dot, for a hero background. */
export function RadarRings({
  size,
  ringRatios = [0.25, 0.5, 0.75, 1],
  isSweeping = true,
  isHalf = false,
}: RadarRingsProps) {
  const colors = useColors();
  const gradientId = useId();
  const radius = size / 2;

  return (
    <View aria-hidden className="pointer-events-none items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.heroCore} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors.heroCore} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
        {ringRatios.map((ratio, index) => (
          <Circle
            key={index}
            cx={radius}
            cy={radius}
            r={(radius - 1) * ratio}
            fill="none"
            stroke={colors.onHero}
            strokeOpacity={0.28 - 0.18 * ratio}
          />
        ))}
      </Svg>
      {isSweeping && <RadarSweep size={size} isHalf={isHalf} />}
      <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-heroAccent/30">
        <View className="h-3 w-3 rounded-full bg-onHero" />
      </View>
    </View>
  );
}
