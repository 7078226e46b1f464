import { ApiError, type ApiRequest, type ErrorDetails, type Message } from '@nearlight/common';
import { hasErrorReason } from '../../core/apiErrors';
import { markUserUnavailable } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { getRejectionText } from '../../core/errorText';
import { logError } from '../../core/logError';
import { createOutbox } from '../../core/outbox';
import { showToast } from '../../core/toastStore';
import { getConversation, storeMessages } from '../../stores/chat/conversationStore';
import { setSendProgress, useSendProgressStore } from '../../stores/chat/sendProgressStore';
import { unsentFiles } from '../media/mediaFiles';
import { cacheMedia } from '../media/messageMedia';
import { getServices } from '../services';
import { isUpload, queuedMessageSchema, type MessageEntry, type QueuedUpload } from './queuedMessage';

function isQueued(entryId: string): boolean {
  return messageOutbox.useStore.getState().entries.some(({ id }) => id === entryId);
}

/** Only the outbox retries, so that the user can delete the entry between two attempts. */
async function postMessage(entryId: string, request: ApiRequest<'sendMessage'>): Promise<Message> {
  setSendProgress(entryId, { phase: 'sending' });
  return (await callApi('sendMessage', request, { requestId: entryId, retryCount: 0 })).message;
}

async function uploadFile(entryId: string, payload: QueuedUpload, bytes: Uint8Array): Promise<string> {
  const setFraction = (fraction: number) => setSendProgress(entryId, { phase: 'uploading', fraction });
  setFraction(0);
  const mediaKey = await getServices().mediaStore.put(bytes, payload.kind, setFraction);
  messageOutbox.updatePayload(entryId, { ...payload, mediaKey });
  return mediaKey;
}

/** Returns null when the user has deleted the entry during its upload. */
async function sendUpload(entryId: string, payload: QueuedUpload): Promise<Message | null> {
  const { chatId, recipientId, fileName, quotedMessageId } = payload;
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
    const message = await postMessage(entryId, { ...content, chatId, mediaKey, quotedMessageId });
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

function sendPayload({ id, payload }: MessageEntry): Promise<Message | null> {
  if (isUpload(payload)) return sendUpload(id, payload);
  const { recipientId: _recipientId, ...request } = payload;
  return postMessage(id, request);
}

async function sendEntry(entry: MessageEntry): Promise<void> {
  try {
    const message = await sendPayload(entry);
    if (message === null) return;
    // Stored before the entry is removed, so that the bubble never disappears. A copy from the listener may be newer.
    const isStored = getConversation(message.chatId)?.messages.some(({ id }) => id === message.id);
    if (!isStored) storeMessages(message.chatId, [message]);
  } finally {
    setSendProgress(entry.id, undefined);
  }
}

/** A plan response holds nothing that the user typed, and the plan's card offers what is still possible. */
function discardPlanResponse({ id, payload }: MessageEntry, rejection: ErrorDetails): void {
  if (payload.kind !== 'planResponse') return;
  messageOutbox.remove(id);
  const planMessage = getConversation(payload.chatId)?.messages.find((message) => message.id === payload.planMessageId);
  const isAlreadyApplied = planMessage?.plan?.state === payload.response;
  if (!isAlreadyApplied) showToast(getRejectionText(rejection), { tone: 'error' });
}

export const messageOutbox = createOutbox({
  name: 'messageOutbox',
  unsentKind: 'messages',
  payloadSchema: queuedMessageSchema,
  send: sendEntry,
  rejectsInternalErrors: true,
  getOrderKey: ({ chatId }) => chatId,
  onRejected(entry, rejection) {
    if (rejection.reason === 'userUnavailable') markUserUnavailable(entry.payload.recipientId);
    discardPlanResponse(entry, rejection);
  },
});

/** Does nothing while the entry's request is in flight, since the server may already have stored the message. */
export function deleteQueuedMessage(entryId: string): void {
  if (useSendProgressStore.getState()[entryId]?.phase !== 'sending') messageOutbox.remove(entryId);
}
