import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { ScoredCard } from '../../hooks/pulse/usePulse';
import { Avatar, Entrance, RadarRings } from '../shared';
import { openProfile } from './openProfile';
import { RadarLabels } from './RadarLabels';
import { calculateRadarLayout } from './radarLayout';

const RADAR_RADIUS_RANGE = { minimum: 108, maximum: 164 };
/** Room for a user on the outer ring. Android delivers no touch outside a parent's bounds. */
const RADAR_MARGIN = 18;
const TOUCH_TARGET_SIZE = 44;
const AVATAR_RING_WIDTH = 2;

function useRadarRadius(): number {
  const { width, height } = useWindowDimensions();
  const { minimum, maximum } = RADAR_RADIUS_RANGE;
  return Math.round(Math.max(minimum, Math.min(maximum, width * 0.375, height * 0.172)));
}

interface RadarProps {
  cards: ScoredCard[];
  isSweeping: boolean;
  onExplainBands: () => void;
}

export function Radar({ cards, isSweeping, onExplainBands }: RadarProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const radarRadius = useRadarRadius();
  const centre = radarRadius + RADAR_MARGIN;
  const { rings, blips } = useMemo(() => {
    const users = cards.map((item) => ({ ...item, userId: item.card.userId, band: item.card.band }));
    return calculateRadarLayout(users, radarRadius);
  }, [cards, radarRadius]);

  return (
    <View className="self-center" style={{ padding: RADAR_MARGIN }}>
      <RadarRings
        size={2 * radarRadius}
        ringRatios={rings.map((ring) => ring.radius / radarRadius)}
        isSweeping={isSweeping && isFocused}
      />
      <Pressable
        role="button"
        aria-label={t('pulse.bands.open')}
        onPress={onExplainBands}
        className="absolute items-center active:opacity-60"
        style={{ left: centre - TOUCH_TARGET_SIZE / 2, top: centre, width: TOUCH_TARGET_SIZE, height: radarRadius }}
      >
        <RadarLabels rings={rings} radarRadius={radarRadius} />
      </Pressable>
      {blips.map(({ x, y, radius, user: { card, isGold } }, index) => (
        <Entrance
          key={card.userId}
          effect="pop"
          index={index}
          style={{
            position: 'absolute',
            left: centre + x - TOUCH_TARGET_SIZE / 2,
            top: centre + y - TOUCH_TARGET_SIZE / 2,
          }}
        >
          <Pressable
            role="button"
            aria-label={t('pulse.radarBlip', { name: card.displayName, band: t('pulse.band', { band: card.band }) })}
            onPress={() => openProfile(card)}
            className="h-11 w-11 items-center justify-center active:opacity-70"
          >
            <Avatar user={card} size={2 * (radius - AVATAR_RING_WIDTH)} ring={isGold ? 'goldGlow' : 'hero'} />
          </Pressable>
        </Entrance>
      ))}
    </View>
  );
}
