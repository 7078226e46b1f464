import { ApiError, type Message } from '@nearlight/common';
import { hasErrorReason } from '../../core/apiErrors';
import { markUserUnavailable } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { logError } from '../../core/logError';
import { createOutbox } from '../../core/outbox';
import { getConversation, storeMessages } from '../../stores/chat/conversationStore';
import { useUploadProgressStore } from '../../stores/media/uploadProgressStore';
import { unsentFiles } from '../media/mediaFiles';
import { cacheMedia } from '../media/messageMedia';
import { getServices } from '../services';
import { queuedMessageSchema, type MessageEntry, type QueuedMessage } from './queuedMessage';

type QueuedUpload = Exclude<QueuedMessage, { kind: 'text' }>;

function isQueued(entryId: string): boolean {
  return messageOutbox.useStore.getState().entries.some(({ id }) => id === entryId);
}

async function uploadFile(entryId: string, payload: QueuedUpload, bytes: Uint8Array): Promise<string> {
  const setProgress = (fraction?: number) => useUploadProgressStore.setState({ [entryId]: fraction });
  setProgress(0);
  try {
    const mediaKey = await getServices().mediaStore.put(bytes, payload.kind, setProgress);
    messageOutbox.updatePayload(entryId, { ...payload, mediaKey });
    return mediaKey;
  } finally {
    setProgress(undefined);
  }
}

/** Returns null when the user has deleted the entry during its upload. */
async function sendUpload(entryId: string, payload: QueuedUpload): Promise<Message | null> {
  const { chatId, recipientId, fileName } = payload;
  const bytes = await unsentFiles.read(fileName);
  if (!isQueued(entryId)) return null;
  if (bytes === null) throw new ApiError('mediaInvalid', `The unsent file ${fileName} is missing.`);

  const mediaKey = payload.mediaKey ?? (await uploadFile(entryId, payload, bytes));
  if (!isQueued(entryId)) {
    await getServices().mediaStore.delete(mediaKey);
    return null;
  }

  const content =
    payload.kind === 'voice' ? { kind: payload.kind, waveform: payload.waveform } : { kind: payload.kind };
  try {
    const { message } = await callApi('sendMessage', { ...content, chatId, mediaKey }, { requestId: entryId });
    await cacheMedia(message, recipientId, bytes).catch((error) => logError('Could not cache sent media.', error));
    return message;
  } catch (error) {
    // The server deletes an upload that has waited for a day.
    if (payload.mediaKey !== null && hasErrorReason(error, 'mediaUnavailable')) {
      return sendUpload(entryId, { ...payload, mediaKey: null });
    }
    throw error;
  }
}

async function sendEntry({ id, payload }: MessageEntry): Promise<void> {
  const { chatId } = payload;
  const message =
    payload.kind === 'text'
      ? (await callApi('sendMessage', { chatId, kind: 'text', body: payload.body }, { requestId: id })).message
      : await sendUpload(id, payload);

  // Stored before the entry is removed, so that the bubble never disappears. A copy from the listener may be newer.
  const isStored = getConversation(chatId)?.messages.some((storedMessage) => storedMessage.id === message?.id);
  if (message !== null && !isStored) storeMessages(chatId, [message]);
}

export const messageOutbox = createOutbox({
  name: 'messageOutbox',
  payloadSchema: queuedMessageSchema,
  send: sendEntry,
  rejectsInternalErrors: true,
  getOrderKey: ({ chatId }) => chatId,
  onRejected: ({ payload }, { reason }) => {
    if (reason === 'userUnavailable') markUserUnavailable(payload.recipientId);
  },
});
