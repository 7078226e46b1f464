import type { Message } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playHaptic } from '../../core/haptics';
import { useTimeLeftText } from '../../hooks/media/useTimeLeftText';
import { formatClockTime } from '../../locales/format';
import type { Row } from '../../services/chat/buildRows';
import { loadMessageMedia } from '../../services/media/messageMedia';
import { openSafetySheet } from '../../stores/moderation/safetySheetStore';
import { ImageBubble } from '../media/ImageBubble';
import { VoiceBubble } from '../media/VoiceBubble';
import { Icon } from '../shared';
import { EmptyBubble, TextBubble } from './Bubble';
import { RowFrame, StatusLine } from './RowFrame';

interface MessageRowProps extends Omit<Row, 'key' | 'item'> {
  message: Message;
  otherUserId: string;
  otherUserName: string;
}

function MessageBubble({ message, isOwn, otherUserId, otherUserName }: MessageRowProps) {
  const { t } = useTranslation();
  const { id, chatId, body, mediaDetails } = message;

  function reportMessage() {
    playHaptic('impact');
    openSafetySheet({ userId: otherUserId, chatId, content: { type: 'message', id } }, otherUserName);
  }

  const owner = { isOwn, onReport: isOwn ? undefined : reportMessage };
  if (message.moderationState === 'hidden') {
    return <EmptyBubble icon="eye-off-outline" text={t('chat.message.removed')} isOwn={isOwn} />;
  }
  if (mediaDetails === null) {
    const senderLabel = isOwn ? t('chat.message.fromYou') : t('chat.message.from', { name: otherUserName });
    return <TextBubble {...owner} body={body ?? ''} senderLabel={senderLabel} />;
  }
  if ('durationMs' in mediaDetails) {
    const getUri = () => loadMessageMedia(message, otherUserId);
    return <VoiceBubble {...owner} source={{ ...mediaDetails, id, getUri }} />;
  }
  return <ImageBubble {...owner} message={message} size={mediaDetails} otherUserId={otherUserId} />;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { t } = useTranslation();
  const { message, isOwn, startsDay, endsGroup, isRead } = props;
  const timeLeftText = useTimeLeftText(message.mediaKey === null ? null : message.mediaExpiresAt);

  return (
    <RowFrame isOwn={isOwn} startsDay={startsDay} endsGroup={endsGroup} createdAt={message.createdAt}>
      <MessageBubble {...props} />
      {(endsGroup || timeLeftText !== null) && (
        <StatusLine text={[formatClockTime(message.createdAt), timeLeftText].filter(Boolean).join(' · ')}>
          {isRead && (
            <View accessible role="img" aria-label={t('chat.message.read')}>
              <Icon name="checkmark-done" size={16} color="secondary" />
            </View>
          )}
        </StatusLine>
      )}
    </RowFrame>
  );
});
