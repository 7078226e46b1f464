import type { Gradient } from '@nearlight/common';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { diagonal: { x: 1, y: 1 }, horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };

interface GradientFillProps {
  gradient: Gradient;
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, which clips it with `overflow-hidden`. */
export function GradientFill({ gradient, direction = 'diagonal' }: GradientFillProps) {
  return (
    <LinearGradient colors={gradient} start={START_POINT} end={END_POINTS[direction]} style={StyleSheet.absoluteFill} />
  );
}
