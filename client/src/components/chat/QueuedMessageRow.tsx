import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { createCopyAction } from '../../hooks/chat/useMessageActions';
import { useFileUri } from '../../hooks/media/useFileUri';
import { useIsOffline } from '../../hooks/shared/useDevice';
import type { Row } from '../../services/chat/buildRows';
import { deleteQueuedMessage } from '../../services/chat/messageOutbox';
import type { MessageEntry, QueuedMessage } from '../../services/chat/queuedMessage';
import { unsentFiles } from '../../services/media/mediaFiles';
import { useSendProgressStore } from '../../stores/chat/sendProgressStore';
import { Thumbnail } from '../media/Thumbnail';
import { VoiceBubble } from '../media/VoiceBubble';
import { MediaBubble, type BubbleOwner } from './Bubble';
import { PlanCard } from './plans/PlanCard';
import { PlanResponseLine } from './plans/PlanResponseLine';
import { QueuedMessageStatus } from './QueuedMessageStatus';
import { Quote, type QuoteSource } from './Quote';
import { BubbleColumn, RowFrame } from './RowFrame';
import { TextBubble } from './TextBubble';

interface QueuedContentProps extends BubbleOwner {
  payload: Exclude<QueuedMessage, { kind: 'planResponse' }>;
  onQuotePress: QuoteSource['onPress'];
}

function QueuedContent({ payload, onQuotePress, ...owner }: QueuedContentProps) {
  const { t } = useTranslation();
  const imageUri = useFileUri(unsentFiles, payload.kind === 'image' ? payload.fileName : null);
  if (payload.kind === 'plan') {
    return <PlanCard {...owner} place={payload.place} plan={{ startsAt: payload.startsAt, state: 'proposed' }} />;
  }

  const { quotedMessageId } = payload;
  const quote = quotedMessageId === null ? null : { messageId: quotedMessageId, onPress: onQuotePress };
  if (payload.kind === 'text') {
    const { body } = payload;
    return <TextBubble isOwn actions={[createCopyAction(body), ...owner.actions]} body={body} quote={quote} />;
  }
  const getUri = () => unsentFiles.getUri(payload.fileName);
  return (
    <>
      {quote !== null && <Quote {...quote} />}
      {payload.kind === 'voice' ? (
        <VoiceBubble {...owner} source={{ ...payload, id: payload.fileName, getUri }} />
      ) : (
        <MediaBubble {...owner} label={t('chat.message.fromYou')} className="p-[3px]">
          <Thumbnail isOwn uri={imageUri} size={payload} />
        </MediaBubble>
      )}
    </>
  );
}

interface QueuedMessageRowProps extends Pick<Row, 'startsDay' | 'endsGroup'> {
  entry: MessageEntry;
  onQuotePress: QuoteSource['onPress'];
}

export const QueuedMessageRow = memo(function QueuedMessageRow(props: QueuedMessageRowProps) {
  const { t } = useTranslation();
  const { entry, startsDay, endsGroup, onQuotePress } = props;
  const { id, payload, createdAt } = entry;
  const isOffline = useIsOffline();
  const isInFlight = useSendProgressStore((progressById) => progressById[id]?.phase === 'sending');
  const deleteAction = {
    label: t('chat.message.delete'),
    icon: 'trash-outline',
    onPress: () => deleteQueuedMessage(id),
  } as const;

  return (
    <RowFrame isOwn startsDay={startsDay} endsGroup={endsGroup} createdAt={createdAt}>
      {payload.kind === 'planResponse' ? (
        <PlanResponseLine
          isOwn
          response={payload.response}
          detail={t(isOffline ? 'chat.message.waiting' : 'chat.message.sending')}
        />
      ) : (
        <>
          <BubbleColumn isOwn>
            <QueuedContent
              isOwn
              actions={isInFlight ? [] : [deleteAction]}
              payload={payload}
              onQuotePress={onQuotePress}
            />
          </BubbleColumn>
          <QueuedMessageStatus entry={entry} endsGroup={endsGroup} />
        </>
      )}
    </RowFrame>
  );
});
