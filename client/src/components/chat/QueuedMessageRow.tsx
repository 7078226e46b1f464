import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRejectionText } from '../../core/errorText';
import { useFileUri } from '../../hooks/media/useFileUri';
import { useIsOffline } from '../../hooks/shared/useDevice';
import type { Row } from '../../services/chat/buildRows';
import { editRejectedMessage } from '../../services/chat/composerActions';
import { messageOutbox } from '../../services/chat/messageOutbox';
import type { MessageEntry, QueuedMessage } from '../../services/chat/queuedMessage';
import { unsentFiles } from '../../services/media/mediaFiles';
import { useUploadProgressStore } from '../../stores/media/uploadProgressStore';
import { Thumbnail } from '../media/Thumbnail';
import { VoiceBubble } from '../media/VoiceBubble';
import { Button, ProgressBar } from '../shared';
import { Bubble, TextBubble } from './Bubble';
import { RowFrame, StatusLine } from './RowFrame';

function QueuedBubble({ payload }: { payload: QueuedMessage }) {
  const { t } = useTranslation();
  const imageUri = useFileUri(unsentFiles, payload.kind === 'image' ? payload.fileName : null);

  switch (payload.kind) {
    case 'text':
      return <TextBubble isOwn body={payload.body} senderLabel={t('chat.message.fromYou')} />;
    case 'voice': {
      const getUri = () => unsentFiles.getUri(payload.fileName);
      return <VoiceBubble isOwn source={{ ...payload, id: payload.fileName, getUri }} />;
    }
    case 'image':
      return (
        <Bubble isOwn label={t('chat.message.fromYou')} className="p-[3px]">
          <Thumbnail isOwn uri={imageUri} size={payload} />
        </Bubble>
      );
  }
}

function EntryActions({ entry }: { entry: MessageEntry }) {
  const { t } = useTranslation();
  // Sending blocked content again would be rejected again.
  const isBlocked = entry.rejection?.reason === 'contentBlocked';
  const buttonProps = { size: 'small', variant: 'secondary' } as const;

  return (
    <View className="mb-1.5 mt-0.5 flex-row flex-wrap justify-end gap-2">
      <Button
        size="small"
        variant="outline"
        label={t('chat.message.delete')}
        onPress={() => messageOutbox.remove(entry.id)}
      />
      {isBlocked && entry.payload.kind === 'text' && (
        <Button {...buttonProps} label={t('chat.message.edit')} onPress={() => editRejectedMessage(entry)} />
      )}
      {!isBlocked && (
        <Button {...buttonProps} label={t('chat.message.retry')} onPress={() => messageOutbox.retry(entry.id)} />
      )}
    </View>
  );
}

function EntryStatus({ entry, endsGroup }: { entry: MessageEntry; endsGroup: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const uploadProgress = useUploadProgressStore((progressById) => progressById[entry.id]);

  if (entry.rejection !== null) {
    return (
      <>
        <StatusLine icon="alert-circle" color="danger" text={getRejectionText(entry.rejection)} />
        <EntryActions entry={entry} />
      </>
    );
  }
  if (!isOffline && entry.failedAttemptCount > 0) {
    return (
      <>
        <StatusLine icon="time-outline" text={t('chat.message.waiting')} />
        <EntryActions entry={entry} />
      </>
    );
  }
  if (!isOffline && uploadProgress !== undefined) {
    const text = t('media.uploading', { percentage: Math.round(uploadProgress * 100) });
    return (
      <>
        <View className="mt-0.5 w-56 max-w-[82%]">
          <ProgressBar progress={uploadProgress} label={text} />
        </View>
        <StatusLine text={text} />
      </>
    );
  }
  if (!endsGroup) return null;
  return <StatusLine icon="time-outline" text={t(isOffline ? 'chat.message.waiting' : 'chat.message.sending')} />;
}

interface QueuedMessageRowProps extends Pick<Row, 'startsDay' | 'endsGroup'> {
  entry: MessageEntry;
}

export const QueuedMessageRow = memo(function QueuedMessageRow({ entry, startsDay, endsGroup }: QueuedMessageRowProps) {
  return (
    <RowFrame isOwn startsDay={startsDay} endsGroup={endsGroup} createdAt={entry.createdAt}>
      <QueuedBubble payload={entry.payload} />
      <EntryStatus entry={entry} endsGroup={endsGroup} />
    </RowFrame>
  );
});
