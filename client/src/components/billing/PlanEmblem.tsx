import { PREMIUM_GRADIENT, SHADOWS } from '@nearlight/common';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { GradientFill, Icon } from '../shared';

export const PLAN_ICONS = { plus: 'rocket', pro: 'diamond' } as const;

interface PlanEmblemProps {
  icon: IconName;
  size: number;
  /** The distance between the rings. */
  ringGap: number;
}

/** A gold disc inside two radar rings, for a hero background. */
export function PlanEmblem({ icon, size, ringGap }: PlanEmblemProps) {
  return (
    <View aria-hidden className="rounded-full border border-onHero/10" style={{ padding: ringGap }}>
      <View className="rounded-full border border-onHero/20" style={{ padding: ringGap }}>
        <View className="rounded-full" style={{ boxShadow: SHADOWS.glow }}>
          <View
            className="items-center justify-center overflow-hidden rounded-full"
            style={{ width: size, height: size }}
          >
            <GradientFill gradient={PREMIUM_GRADIENT} />
            <Icon name={icon} size={size * 0.48} color="onPremium" />
          </View>
        </View>
      </View>
    </View>
  );
}
