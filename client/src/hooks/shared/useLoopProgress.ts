import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 every durationMs on the UI thread. Stays at 0 under reduced motion. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
