import { endpoints, type Message } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { getRejectionText } from '../../core/errorText';
import { createOutbox } from '../../core/outbox';
import { showToast } from '../../core/toastStore';
import { updateMessage } from '../../stores/chat/conversationStore';

export const likeOutbox = createOutbox({
  name: 'likeOutbox',
  payloadSchema: endpoints.setMessageLiked.request,
  async send({ id, payload }) {
    const { message } = await callApi('setMessageLiked', payload, { requestId: id });
    // Stored before the entry is removed, so that the like does not flicker until the listener reports it.
    updateMessage(message, { likedById: message.likedById });
  },
  getOrderKey: ({ messageId }) => messageId,
  onRejected({ id }, rejection) {
    likeOutbox.remove(id);
    if (rejection.reason !== 'userUnavailable') showToast(getRejectionText(rejection), { tone: 'error' });
  },
});

/** A queued change takes precedence over the stored like. */
export function selectIsLiked({ entries }: ReturnType<typeof likeOutbox.useStore.getState>, message: Message): boolean {
  const entry = entries.findLast(({ payload }) => payload.messageId === message.id);
  return entry?.payload.isLiked ?? message.likedById !== null;
}
