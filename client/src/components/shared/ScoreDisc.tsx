import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../hooks/shared/useColors';
import { Text } from './Text';

interface ScoreDiscProps {
  score: number;
  size?: number;
  isGold?: boolean;
}

export function ScoreDisc({ score, size = 44, isGold = false }: ScoreDiscProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const strokeWidth = size < 40 ? 3 : 4;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  return (
    <View
      accessible
      role="img"
      aria-label={t('shared.matchScore', { score })}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={isGold ? colors.premiumContainer : colors.primaryContainer} />
        <Circle
          {...circleProps}
          stroke={isGold ? colors.premium : colors.primary}
          strokeLinecap="round"
          strokeDasharray={[(circumference * score) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text weight="bold" allowFontScaling={false} style={{ fontSize: size * (score === 100 ? 0.26 : 0.31) }}>
        {score}
        <Text weight="bold" allowFontScaling={false} style={{ fontSize: size * 0.19 }}>
          %
        </Text>
      </Text>
    </View>
  );
}
