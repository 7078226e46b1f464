import type { FeedMoment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openMomentSheet } from '../../stores/moments/momentSheetStore';
import { Button, ExpandableText, Tag, Text } from '../shared';

/** Another user's Moment, with the reply that the viewer has sent to it. */
export function MomentText({ moment: { text, viewerReply } }: { moment: FeedMoment }) {
  const { t } = useTranslation();
  return (
    <>
      <ExpandableText text={text} variant="quote" lineCount={8} />
      {viewerReply !== null && (
        <View className="gap-0.5 rounded-button bg-surfaceMuted px-3.5 py-2.5">
          <Text variant="footnote" weight="bold" color="onPrimaryContainer">
            {t('moments.reply.yours')}
          </Text>
          <ExpandableText text={viewerReply} variant="label" />
        </View>
      )}
    </>
  );
}

export function ReplyButton({ moment }: { moment: FeedMoment }) {
  const { t } = useTranslation();
  if (moment.viewerReply !== null)
    return <Tag size="large" tone="info" icon="checkmark" label={t('moments.reply.done')} />;
  return (
    <Button
      size="small"
      variant="outline"
      icon="chatbubble-outline"
      label={t('moments.reply.action')}
      accessibilityLabel={t('moments.reply.actionLabel', { name: moment.author.displayName })}
      onPress={() => openMomentSheet({ kind: 'reply', moment })}
    />
  );
}
