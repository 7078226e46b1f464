import type { FeedMoment } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openMomentProfile } from '../../services/moments/openMomentProfile';
import { SafetyButton } from '../moderation/SafetyButton';
import { Button, Card, Tag, Text } from '../shared';
import { Byline } from './Byline';
import { TimeLeftLabel } from './TimeLeftLabel';

interface MomentCardProps {
  moment: FeedMoment;
  onReply: (moment: FeedMoment) => void;
}

export const MomentCard = memo(function MomentCard({ moment, onReply }: MomentCardProps) {
  const { t } = useTranslation();
  const { author, band, viewerReply } = moment;
  const name = author.displayName;
  const openProfile = () => openMomentProfile(author, band, moment);

  return (
    <Card className="gap-2">
      <Byline
        user={author}
        band={band}
        createdAt={moment.createdAt}
        onPress={openProfile}
        action={
          <SafetyButton name={name} target={{ userId: author.userId, content: { type: 'moment', id: moment.id } }} />
        }
      />
      <Text variant="quote">{moment.text}</Text>
      {viewerReply !== null && (
        <View className="gap-0.5 rounded-button bg-surfaceMuted px-3.5 py-2.5">
          <Text variant="footnote" weight="bold" color="onPrimaryContainer">
            {t('moments.reply.yours')}
          </Text>
          <Text variant="label" weight="medium">
            {viewerReply}
          </Text>
        </View>
      )}
      <View className="min-h-10 flex-row items-center justify-between gap-1.5">
        <TimeLeftLabel expiresAt={moment.expiresAt} />
        {viewerReply === null ? (
          <Button
            size="small"
            variant="outline"
            icon="chatbubble-outline"
            label={t('moments.reply.action')}
            accessibilityLabel={t('moments.reply.actionLabel', { name })}
            onPress={() => onReply(moment)}
          />
        ) : (
          <Tag size="large" tone="info" icon="checkmark" label={t('moments.reply.done')} />
        )}
      </View>
    </Card>
  );
});
