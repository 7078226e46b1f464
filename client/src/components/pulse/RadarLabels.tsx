import { useTranslation } from 'react-i18next';
import Svg, { Text } from 'react-native-svg';
import { useColors } from '../../hooks/shared/useColors';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { TEXT_STYLES } from '../shared';
import { LABEL_ROW_HEIGHT, type RadarRing } from './radarLayout';

const BASELINE_OFFSET = 4;

/** The row of ring labels, from the radar's centre to the right. It is part of the drawing and ignores the text size. */
export function RadarLabels({ rings, radarRadius }: { rings: RadarRing[]; radarRadius: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isSmallPhone } = useWindowSize();

  return (
    <Svg aria-hidden width={radarRadius} height={2 * LABEL_ROW_HEIGHT}>
      {rings.map(({ band, innerRadius, radius }) => (
        <Text
          key={band}
          x={(innerRadius + radius) / 2}
          y={LABEL_ROW_HEIGHT + BASELINE_OFFSET}
          textAnchor="middle"
          fill={colors.onHeroMuted}
          fontFamily={TEXT_STYLES.body.fontFamily}
          fontSize={isSmallPhone ? 9.5 : 11}
        >
          {t('pulse.ringLabel', { band })}
        </Text>
      ))}
    </Svg>
  );
}
