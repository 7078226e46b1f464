import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroBackground, useTopInset } from '../shared';
import { PulseHeader } from './PulseHeader';

/** The dark top of the Pulse tab: the header, and the radar when it is given as a child. */
export function PulseHero({ subtitle, children }: { subtitle: string; children?: ReactNode }) {
  const topInset = useTopInset();
  return (
    <View className="overflow-hidden rounded-b-[32px] border-b border-border" style={{ paddingTop: topInset }}>
      <HeroBackground glowPosition={0.6} />
      <PulseHeader subtitle={subtitle} />
      {children ? <View className="-mt-4">{children}</View> : <View className="h-2" />}
    </View>
  );
}
