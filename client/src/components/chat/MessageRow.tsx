import { SHADOWS, type Message } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { useTimeLeftText } from '../../hooks/media/useTimeLeftText';
import { formatClockTime } from '../../locales/format';
import type { Row } from '../../services/chat/buildRows';
import { likeOutbox, selectIsLiked } from '../../services/chat/likeOutbox';
import { loadMessageMedia } from '../../services/media/messageMedia';
import { ImageBubble } from '../media/ImageBubble';
import { VoiceBubble } from '../media/VoiceBubble';
import { Icon } from '../shared';
import { EmptyBubble } from './Bubble';
import { PlanCard } from './plans/PlanCard';
import { PlanResponseLine } from './plans/PlanResponseLine';
import { Quote, type QuoteSource } from './Quote';
import { BubbleColumn, RowFrame, StatusLine } from './RowFrame';
import { TextBubble } from './TextBubble';

interface MessageRowProps extends Omit<Row, 'key' | 'item'> {
  message: Message;
  onQuotePress: QuoteSource['onPress'];
}

function MessageContent({ message, isOwn, planState, onQuotePress, isLiked }: MessageRowProps & { isLiked: boolean }) {
  const { t } = useTranslation();
  const { recipientId } = useConversationScope().address;
  const owner = { isOwn, actions: useMessageActions(message, isOwn, isLiked) };
  const { id, kind, body, mediaDetails, plan, quotedMessageId } = message;
  const quote = quotedMessageId === null ? null : { messageId: quotedMessageId, onPress: onQuotePress };

  if (message.moderationState === 'hidden') {
    return <EmptyBubble icon="eye-off-outline" text={t('chat.message.removed')} isOwn={isOwn} />;
  }
  if (kind === 'text') {
    return <TextBubble {...owner} body={body ?? ''} quote={quote} isMomentReply={message.momentId !== null} />;
  }
  if (kind === 'plan' && plan !== null) {
    return (
      <PlanCard {...owner} place={body ?? ''} plan={{ ...plan, state: planState ?? plan.state }} message={message} />
    );
  }
  if (kind === 'unknown' || mediaDetails === null) {
    return <EmptyBubble icon="arrow-up-circle-outline" text={t('chat.message.unknown')} isOwn={isOwn} />;
  }
  return (
    <>
      {quote !== null && <Quote {...quote} />}
      {'durationMs' in mediaDetails ? (
        <VoiceBubble
          {...owner}
          source={{ ...mediaDetails, id, getUri: () => loadMessageMedia(message, recipientId) }}
        />
      ) : (
        <ImageBubble {...owner} message={message} size={mediaDetails} otherUserId={recipientId} />
      )}
    </>
  );
}

/** Overlaps the bubble's bottom edge, on the side that faces the middle of the screen. */
function LikeBadge({ isOwn }: { isOwn: boolean }) {
  const { t } = useTranslation();
  const { otherUserName: name } = useConversationScope();
  return (
    <View
      accessible
      role="img"
      aria-label={isOwn ? t('chat.message.likedBy', { name }) : t('chat.message.likedByYou')}
      className={`mx-2.5 -mt-3 rounded-full border border-border/70 bg-surface px-1.5 py-1 ${isOwn ? 'self-start' : 'self-end'}`}
      style={{ boxShadow: SHADOWS.card }}
    >
      <Icon name="heart" size={14} color="danger" />
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { t } = useTranslation();
  const { message, isOwn, startsDay, startsUnread, endsGroup, isRead } = props;
  const { kind, plan, createdAt } = message;
  const frameProps = { isOwn, startsDay, startsUnread, endsGroup, createdAt };
  const timeLeftText = useTimeLeftText(message.mediaKey === null ? null : message.mediaExpiresAt);
  const isHidden = message.moderationState === 'hidden';
  const isLiked = likeOutbox.useStore((state) => selectIsLiked(state, message)) && !isHidden;

  if (kind === 'planResponse' && plan !== null && plan.state !== 'proposed') {
    return (
      <RowFrame {...frameProps}>
        <PlanResponseLine response={plan.state} isOwn={isOwn} detail={formatClockTime(createdAt)} />
      </RowFrame>
    );
  }
  // A reply to a Moment is older than the chat, and has no day above it.
  const hasTime = (endsGroup && message.momentId === null) || timeLeftText !== null;
  return (
    <RowFrame {...frameProps}>
      <BubbleColumn isOwn={isOwn}>
        <MessageContent {...props} isLiked={isLiked} />
        {isLiked && <LikeBadge isOwn={isOwn} />}
      </BubbleColumn>
      {hasTime && (
        <StatusLine text={[formatClockTime(createdAt), timeLeftText].filter(Boolean).join(' · ')}>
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
