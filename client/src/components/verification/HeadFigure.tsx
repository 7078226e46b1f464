import type { ColorToken, HeadPose } from '@nearlight/common';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useColors } from '../../hooks/shared/useColors';

// Drawn as in a mirror, like the camera preview.
const DIRECTIONS: Record<HeadPose, number> = { left: -1, front: 0, right: 1 };

interface HeadFigureProps {
  pose: HeadPose;
  size: number;
  color?: ColorToken;
}

export function HeadFigure({ pose, size, color = 'onHero' }: HeadFigureProps) {
  const stroke = useColors()[color];
  const direction = DIRECTIONS[pose];
  const centreX = 50 + direction * 11;
  const eyeOffset = direction === 0 ? 11 : 8.5;
  const noseTipX = centreX + (direction === 0 ? -3.5 : direction * 6);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" stroke={stroke} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Ellipse cx={50} cy={50} rx={30} ry={37} />
          {direction >= 0 && <Path d="M20 44 c-7 -2 -7 14 1 14" />}
          {direction <= 0 && <Path d="M80 44 c7 -2 7 14 -1 14" />}
          <Path d={`M${centreX} 47 L${noseTipX} 58 H${centreX + (direction === 0 ? 1.5 : 0)}`} />
          <Path d={`M${centreX - 8} 68 q8 6 16 0`} />
        </G>
        <Circle cx={centreX - eyeOffset} cy={42} r={2.8} fill={stroke} />
        <Circle cx={centreX + eyeOffset} cy={42} r={2.8} fill={stroke} />
      </Svg>
    </View>
  );
}
