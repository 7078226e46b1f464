import { useTranslation } from 'react-i18next';
import Svg, { Text } from 'react-native-svg';
import { useColors } from '../../hooks/shared/useColors';
import { TEXT_STYLES } from '../shared';
import { RING_LABEL_SIZE, type RadarRing } from './radarLayout';

const BASELINE_OFFSET = 5;

/** The column of ring labels, from the radar's centre down. It is part of the drawing, so it ignores the text size. */
export function RadarLabels({ rings, radarRadius }: { rings: RadarRing[]; radarRadius: number }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Svg aria-hidden width={RING_LABEL_SIZE.width} height={radarRadius}>
      {rings.map(({ band, radius }) => (
        <Text
          key={band}
          x={RING_LABEL_SIZE.width / 2}
          y={radius - BASELINE_OFFSET}
          textAnchor="middle"
          fill={colors.onHeroMuted}
          fontFamily={TEXT_STYLES.label.fontFamily}
          fontSize={11}
        >
          {t('pulse.ringLabel', { band })}
        </Text>
      ))}
    </Svg>
  );
}
