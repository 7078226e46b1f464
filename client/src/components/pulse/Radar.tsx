import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { ScoredCard } from '../../hooks/pulse/usePulse';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { Avatar, Entrance, RadarRings, useTopInset } from '../shared';
import { BandSheet } from './BandSheet';
import { openProfile } from './openProfile';
import { RadarLabels } from './RadarLabels';
import { calculateRadarLayout, type RadarBounds } from './radarLayout';

const MAX_RADAR_RADIUS = 210;
const MIN_RADAR_HEIGHT = 100;
const SIDE_MARGIN = 12;
/** The height of the title and subtitle, with the gap below them. */
const HEADER_HEIGHT = 61;
const TOUCH_TARGET_SIZE = 44;
/** The hero extends this far below the radar's centre. */
const BASE_HEIGHT = TOUCH_TARGET_SIZE / 2;
const AVATAR_RING_WIDTH = 2;

/** Sizes the radar so that the hero takes a third of the window's height. */
function useRadarBounds(): RadarBounds {
  const { width, height: windowHeight } = useWindowDimensions();
  const topInset = useTopInset();
  const radius = Math.min(MAX_RADAR_RADIUS, Math.floor(width / 2) - SIDE_MARGIN);
  const height = Math.max(MIN_RADAR_HEIGHT, Math.round(windowHeight / 3) - topInset - HEADER_HEIGHT - BASE_HEIGHT);
  return useMemo(() => ({ radius, height }), [radius, height]);
}

/** The half disc below the header. Its rings continue behind the header. */
export function Radar({ cards }: { cards: ScoredCard[] }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const bounds = useRadarBounds();
  const [isBandSheetVisible, setIsBandSheetVisible] = useState(false);
  const centre = { x: bounds.radius + SIDE_MARGIN, y: bounds.height };
  const { rings, blips } = useMemo(() => {
    const users = cards.map((item) => ({ ...item, userId: item.card.userId, band: item.card.band }));
    return calculateRadarLayout(users, bounds);
  }, [cards, bounds]);

  return (
    <View className="self-center" style={{ width: 2 * centre.x, height: centre.y + BASE_HEIGHT }}>
      <View className="pointer-events-none absolute" style={{ left: SIDE_MARGIN, top: centre.y - bounds.radius }}>
        <RadarRings
          isHalf
          size={2 * bounds.radius}
          ringRatios={rings.map((ring) => ring.radius / bounds.radius)}
          isSweeping={isFocused && !isOffline}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t('pulse.bands.open')}
        onPress={() => setIsBandSheetVisible(true)}
        className="absolute bottom-0 h-11 justify-center active:opacity-60"
        style={{ left: centre.x }}
      >
        <RadarLabels rings={rings} radarRadius={bounds.radius} />
      </Pressable>
      {blips.map(({ x, y, radius, user: { card, isGold } }, index) => (
        <Entrance
          key={card.userId}
          effect="pop"
          index={index}
          style={{
            position: 'absolute',
            left: centre.x + x - TOUCH_TARGET_SIZE / 2,
            top: centre.y + y - TOUCH_TARGET_SIZE / 2,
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
      <BandSheet isVisible={isBandSheetVisible} onClose={() => setIsBandSheetVisible(false)} />
    </View>
  );
}
