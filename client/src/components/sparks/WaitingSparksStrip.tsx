import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileCards } from '../../hooks/profile/useProfileCards';
import { useWaitingSparks } from '../../hooks/sparks/useSparks';
import { Avatar, Card, Icon, IconTile, Text } from '../shared';

const MAX_AVATAR_COUNT = 3;

/** Shown above the chat list while a received Spark is pending. Opens the inbox. */
export function WaitingSparksStrip({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sparks = useWaitingSparks();
  const cardsById = useProfileCards(sparks.slice(0, MAX_AVATAR_COUNT).map(({ fromId }) => fromId));
  if (sparks.length === 0) return null;

  const cards = Object.values(cardsById).flatMap((card) => card ?? []);
  const title = t('sparks.strip.title', { count: sparks.length });

  return (
    <Card
      variant={sparks.some(({ ultra }) => ultra) ? 'gold' : 'selected'}
      accessibilityLabel={title}
      onPress={() => navigation.navigate('Sparks')}
      className={`flex-row items-center gap-3 ${className}`}
    >
      <View className="flex-row">
        {cards.length === 0 && <IconTile icon="flash" size={52} />}
        {cards.map((card, index) => (
          <View key={card.userId} className={index > 0 ? '-ml-7' : ''}>
            <Avatar user={card} size={44} ring="surface" />
          </View>
        ))}
      </View>
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {cards.map(({ displayName }) => displayName).join(', ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="borderStrong" />
    </Card>
  );
}
