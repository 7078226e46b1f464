import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../hooks/shared/useColors';

const TICK_COUNT = 60;
const CONTENT_RATIO = 0.84;

interface CaptureRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  children: ReactNode;
}

/** A round window inside a ring of ticks that light up clockwise. */
export function CaptureRing({ size, progress, children }: CaptureRingProps) {
  const colors = useColors();
  const contentSize = size * CONTENT_RATIO;

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg style={StyleSheet.absoluteFill} width={size} height={size} viewBox="-50 -50 100 100">
        {Array.from({ length: TICK_COUNT }, (_, index) => {
          const isLit = index < progress * TICK_COUNT;
          return (
            <Line
              key={index}
              y1={-45}
              y2={isLit ? -49.3 : -47.8}
              stroke={isLit ? colors.heroAccent : colors.onHeroMuted}
              strokeOpacity={isLit ? 1 : 0.4}
              strokeWidth={1.1}
              strokeLinecap="round"
              transform={`rotate(${((index + 0.5) * 360) / TICK_COUNT})`}
            />
          );
        })}
      </Svg>
      <View
        className="items-center justify-center overflow-hidden rounded-full bg-onHero/10"
        style={{ width: contentSize, height: contentSize }}
      >
        {children}
      </View>
    </View>
  );
}
