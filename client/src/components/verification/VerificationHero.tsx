import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { HeroBackground, Text } from '../shared';
import { CaptureRing } from './CaptureRing';

interface VerificationHeroProps {
  title: string;
  message: string;
  progress: number;
  /** Receives the diameter of the ring. */
  renderContent: (size: number) => ReactNode;
}

/** The dark card at the top of each state of the verification screen. */
export function VerificationHero({ title, message, progress, renderContent }: VerificationHeroProps) {
  const size = useWindowSize().isShort ? 116 : 156;
  return (
    <View aria-live="polite" className="items-center gap-2 overflow-hidden rounded-card border border-border px-5 py-6">
      <HeroBackground glowPosition={0.3} />
      <CaptureRing size={size} progress={progress}>
        {renderContent(size)}
      </CaptureRing>
      <Text role="heading" variant="title" color="onHero" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="onHeroMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
