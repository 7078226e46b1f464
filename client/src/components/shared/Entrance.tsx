import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRING_CONFIG } from '../../constants/motion';

const STAGGER_MS = 60;
const MAX_STAGGER_INDEX = 8;
const RISE_DISTANCE = 12;
const RISE_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

interface EntranceProps {
  children: ReactNode;
  /** The position among siblings that enter one after another. */
  index?: number;
  effect?: 'rise' | 'pop';
  style?: StyleProp<ViewStyle>;
}

/** Animates its content in once, on mount. Under reduced motion the content is there at once. */
export function Entrance({ children, index = 0, effect = 'rise', style }: EntranceProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    const animation = effect === 'pop' ? withSpring(1, SPRING_CONFIG) : withTiming(1, RISE_TIMING);
    progress.set(withDelay(Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS, animation));
  }, [effect, index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      effect === 'pop' ? { scale: 0.6 + 0.4 * progress.get() } : { translateY: RISE_DISTANCE * (1 - progress.get()) },
    ],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
