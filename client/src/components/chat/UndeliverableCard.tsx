import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUndeliverableItems, type UndeliverableItem } from '../../hooks/chat/useUndeliverableItems';
import { Card, IconButton, IconTile, Text } from '../shared';

function ItemRow({ item: { text, description, discard } }: { item: UndeliverableItem }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start rounded-button bg-surfaceMuted pl-3.5">
      <View className="flex-1 py-[11px]">
        {text !== '' && <Text selectable>{text}</Text>}
        {description !== null && <Text color="textMuted">{description}</Text>}
      </View>
      <IconButton icon="trash-outline" variant="plain" label={t('chat.undeliverable.discard')} onPress={discard} />
    </View>
  );
}

interface UndeliverableCardProps {
  /** Limits the card to one recipient. */
  recipientId?: string;
  className?: string;
}

/** Shows what the user wrote to unavailable users. It names neither the recipient nor the cause, which may be a block. */
export function UndeliverableCard({ recipientId, className = '' }: UndeliverableCardProps) {
  const { t } = useTranslation();
  const items = useUndeliverableItems().filter((item) => recipientId === undefined || item.recipientId === recipientId);
  if (items.length === 0) return null;

  return (
    <Card className={`gap-2 ${className}`}>
      <View className="mb-1 flex-row items-center gap-3">
        <IconTile icon="create-outline" size={40} />
        <View className="flex-1">
          <Text role="heading" weight="bold">
            {t('chat.undeliverable.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('chat.undeliverable.message')}
          </Text>
        </View>
      </View>
      {items.map((item) => (
        <ItemRow key={item.key} item={item} />
      ))}
    </Card>
  );
}
