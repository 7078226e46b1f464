import type { ProfileCard } from '@nearlight/common';
import { View } from 'react-native';
import { Text, VerifiedBadge } from '../shared';
import type { TextVariant } from '../shared/Text';

interface NameLineProps {
  card: ProfileCard;
  variant: TextVariant;
  className?: string;
}

/** "Mira, 29" and the verified badge. After a long name, the age and the badge move to a second line. */
export function NameLine({ card, variant, className = '' }: NameLineProps) {
  return (
    <View className={`max-w-full flex-row flex-wrap gap-x-1 ${className}`}>
      <Text variant={variant} numberOfLines={1} className="max-w-full">
        {card.displayName},
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant={variant}>{card.age}</Text>
        {card.verified && <VerifiedBadge />}
      </View>
    </View>
  );
}
