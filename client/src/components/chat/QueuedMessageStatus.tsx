import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRejectionText } from '../../core/errorText';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { editRejectedText } from '../../services/chat/composerActions';
import { deleteQueuedMessage, messageOutbox } from '../../services/chat/messageOutbox';
import type { MessageEntry } from '../../services/chat/queuedMessage';
import { useSendProgressStore } from '../../stores/chat/sendProgressStore';
import { Button, ProgressBar } from '../shared';
import { StatusLine } from './RowFrame';

/** The same content would be rejected again for these reasons. */
const CONTENT_REASONS = ['contentBlocked', 'planTimeInvalid'];

function EntryActions({ entry, isInFlight }: { entry: MessageEntry; isInFlight: boolean }) {
  const { t } = useTranslation();
  const { isPaused, showOverlay } = useConversationScope();
  const isOffline = useIsOffline();
  const { id, payload, rejection } = entry;
  const isContentRejected = rejection !== null && CONTENT_REASONS.includes(rejection.reason);
  const canEdit = isContentRejected && !isPaused && (payload.kind === 'text' || payload.kind === 'plan');
  const canRetry = !isContentRejected && !isPaused && !isOffline;
  const buttonProps = { size: 'small', variant: 'secondary', isDisabled: isInFlight } as const;

  function editEntry() {
    if (payload.kind === 'plan') showOverlay({ type: 'planForm', rejectedEntry: entry });
    else editRejectedText(entry);
  }

  return (
    <View className="mb-1.5 mt-0.5 flex-row flex-wrap justify-end gap-2">
      <Button
        {...buttonProps}
        variant="outline"
        label={t('chat.message.delete')}
        onPress={() => deleteQueuedMessage(id)}
      />
      {canEdit && <Button {...buttonProps} label={t('chat.message.edit')} onPress={editEntry} />}
      {canRetry && <Button {...buttonProps} label={t('chat.message.retry')} onPress={() => messageOutbox.retry(id)} />}
    </View>
  );
}

/** What is shown below a message that the server has not accepted yet. */
export function QueuedMessageStatus({ entry, endsGroup }: { entry: MessageEntry; endsGroup: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const progress = useSendProgressStore((progressById) => progressById[entry.id]);
  const isInFlight = progress?.phase === 'sending';

  if (entry.rejection !== null) {
    return (
      <>
        <StatusLine icon="alert-circle" color="danger" text={getRejectionText(entry.rejection)} />
        <EntryActions entry={entry} isInFlight={false} />
      </>
    );
  }
  // Offline, only the last of a group has buttons. A long press deletes any of the others.
  if (isOffline ? endsGroup : entry.failedAttemptCount > 0) {
    return (
      <>
        <StatusLine
          icon="time-outline"
          text={t(isInFlight && !isOffline ? 'chat.message.sending' : 'chat.message.waiting')}
        />
        <EntryActions entry={entry} isInFlight={isInFlight} />
      </>
    );
  }
  if (!isOffline && progress?.phase === 'uploading') {
    const text = t('media.uploading', { percentage: Math.round(progress.fraction * 100) });
    return (
      <>
        <View className="mt-0.5 w-56 max-w-[84%]">
          <ProgressBar progress={progress.fraction} label={text} />
        </View>
        <StatusLine text={text} />
      </>
    );
  }
  return endsGroup ? <StatusLine icon="time-outline" text={t('chat.message.sending')} /> : null;
}
