import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIosAnnouncement } from '../../hooks/shared/useIosAnnouncement';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { HeroBackground, Text } from '../shared';
import { CaptureRing } from './CaptureRing';

const RING_SIZE = 148;
const COMPACT_RING_SIZE = 68;

interface VerificationHeroProps {
  title: string;
  message: string;
  progress: number;
  /** Receives the diameter of the ring. */
  renderContent: (size: number) => ReactNode;
}

/** The dark card at the top of each state. On a short screen it is compact, so that what follows stays in view. */
export function VerificationHero({ title, message, progress, renderContent }: VerificationHeroProps) {
  const { isShort } = useWindowSize();
  const size = isShort ? COMPACT_RING_SIZE : RING_SIZE;
  useIosAnnouncement(title);

  return (
    <View
      aria-live="polite"
      className={`gap-2 overflow-hidden rounded-card border border-border ${isShort ? 'p-4' : 'px-5 py-6'}`}
    >
      <HeroBackground glowPosition={0.3} />
      <View className={`items-center ${isShort ? 'flex-row gap-3' : 'gap-4'}`}>
        <CaptureRing size={size} progress={progress}>
          {renderContent(size)}
        </CaptureRing>
        <Text
          role="heading"
          variant={isShort ? 'heading' : 'title'}
          color="onHero"
          className={isShort ? 'flex-1' : 'text-center'}
        >
          {title}
        </Text>
      </View>
      <Text variant={isShort ? 'caption' : 'body'} color="onHeroMuted" className={isShort ? '' : 'text-center'}>
        {message}
      </Text>
    </View>
  );
}
