import type { ProfileCard } from '@nearlight/common';
import { View, type TextStyle } from 'react-native';
import { NO_BREAK_SPACE } from '../../locales/format';
import { Text, VerifiedBadge } from '../shared';
import type { TextVariant } from '../shared/Text';

interface NameLineProps {
  card: ProfileCard;
  variant: TextVariant;
  textStyle?: TextStyle;
  className?: string;
}

/** "Mira, 29" and the verified badge. A long name is truncated, so that the age and the badge stay. */
export function NameLine({ card, variant, textStyle, className = '' }: NameLineProps) {
  return (
    <View className={`max-w-full flex-row items-center ${className}`}>
      <Text variant={variant} numberOfLines={1} className="shrink" style={textStyle}>
        {card.displayName},
      </Text>
      <Text variant={variant} className="mr-1" style={textStyle}>
        {NO_BREAK_SPACE}
        {card.age}
      </Text>
      {card.verified && <VerifiedBadge />}
    </View>
  );
}
