import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../hooks/shared/useColors';
import { GradientFill } from './GradientFill';

/** Fills its parent with the dark hero gradient. `glowPosition` is the glow's centre, as a fraction of the height. */
export function HeroBackground({ glowPosition = 0.45 }: { glowPosition?: number }) {
  const colors = useColors();
  const gradientId = useId();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <GradientFill gradient={[colors.heroTop, colors.hero]} direction="vertical" />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={glowPosition * 100} r={58}>
              <Stop offset={0} stopColor={colors.heroGlow} />
              <Stop offset={1} stopColor={colors.heroGlow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
