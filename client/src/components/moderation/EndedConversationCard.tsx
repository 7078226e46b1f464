import type { EndedConversation } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../locales/format';
import { Button, Card, Tag, Text } from '../shared';

function formatDateAndTime(timestamp: number): string {
  return formatDate(timestamp, { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' });
}

function LastOwnMessage({ message }: { message: EndedConversation['lastOwnMessage'] }) {
  const { t } = useTranslation();
  if (message === null) return <Text color="textMuted">{t('moderation.endedConversations.noOwnMessage')}</Text>;
  return (
    <View className="gap-0.5 border-l-2 border-primary pl-3">
      <Text variant="footnote" color="textMuted">
        {t('moderation.endedConversations.lastOwnMessage')}
      </Text>
      <Text variant="excerpt" numberOfLines={3}>
        {message.preview || t(`moderation.endedConversations.ownMessageKinds.${message.kind}`)}
      </Text>
    </View>
  );
}

interface EndedConversationCardProps {
  conversation: EndedConversation;
  onReport: () => void;
}

export function EndedConversationCard({ conversation, onReport }: EndedConversationCardProps) {
  const { t } = useTranslation();
  const { startedAt, endedAt, lastOwnMessage, isReported } = conversation;
  const title = t('moderation.endedConversations.endedOn', { date: formatDateAndTime(endedAt) });
  const subtitle = t('moderation.endedConversations.startedOn', { date: formatDateAndTime(startedAt) });

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="shrink">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {isReported ? (
          <Tag size="large" tone="info" icon="checkmark" label={t('moderation.endedConversations.reported')} />
        ) : (
          <Button
            size="small"
            variant="secondary"
            label={t('moderation.endedConversations.report')}
            accessibilityLabel={`${t('moderation.endedConversations.report')}: ${title}, ${subtitle}`}
            onPress={onReport}
          />
        )}
      </View>
      <LastOwnMessage message={lastOwnMessage} />
    </Card>
  );
}
