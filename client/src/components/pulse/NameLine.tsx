import type { ProfileCard } from '@nearlight/common';
import { View } from 'react-native';
import { Text, VerifiedBadge } from '../shared';
import type { TextVariant } from '../shared/Text';

/** "Mira, 29" and the verified badge. A long name is shortened, so that the age and the badge stay visible. */
export function NameLine({ card, variant }: { card: ProfileCard; variant: TextVariant }) {
  return (
    <View className="max-w-full flex-row items-center">
      <Text variant={variant} numberOfLines={1} className="shrink">
        {card.displayName}
      </Text>
      <Text variant={variant} numberOfLines={1} className={`shrink-0 ${card.verified ? 'mr-1' : ''}`}>
        , {card.age}
      </Text>
      {card.verified && <VerifiedBadge />}
    </View>
  );
}
