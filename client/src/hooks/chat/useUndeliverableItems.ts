import { i18n } from '../../locales/i18n';
import { chatList } from '../../services/chat/chatList';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { getQueuedMessagePreview } from '../../services/chat/messagePreview';
import { discardDraft, useDraftStore } from '../../stores/chat/draftStore';
import { useProfileCards } from '../profile/useProfileCards';

export interface UndeliverableItem {
  key: string;
  recipientId: string;
  /** Empty without a text. */
  text: string;
  /** Names an image, a voice message or a plan. */
  description: string | null;
  discard: () => void;
}

/** Returns the rejected messages and the drafts whose conversation can no longer be opened. */
export function useUndeliverableItems(): UndeliverableItem[] {
  const openChats = chatList.useStore(({ items }) => items);
  const drafts = useDraftStore((state) => state.drafts);
  const rejectedEntries = messageOutbox
    .useStore((state) => state.entries)
    .filter(({ rejection }) => rejection !== null);
  // Refreshing these cards detects that a recipient has become unavailable, or available again.
  const cardsById = useProfileCards([
    ...Object.keys(drafts),
    ...rejectedEntries.map(({ payload }) => payload.recipientId),
  ]);

  const messageItems = rejectedEntries
    .filter(
      ({ payload, rejection }) => rejection?.reason === 'userUnavailable' || cardsById[payload.recipientId] === null,
    )
    .filter(({ payload }) => !openChats.some(({ chatId }) => chatId === payload.chatId))
    .map(({ id, payload }): UndeliverableItem => ({
      key: id,
      recipientId: payload.recipientId,
      text: payload.kind === 'text' ? payload.body : '',
      description: payload.kind === 'text' ? null : getQueuedMessagePreview(payload).text,
      discard: () => messageOutbox.remove(id),
    }));
  const draftItems = Object.entries(drafts)
    .filter(([, { isUndeliverable, text, recording }]) => isUndeliverable && (text.trim() !== '' || recording !== null))
    .filter(([recipientId]) => !openChats.some(({ otherUserId }) => otherUserId === recipientId))
    .map(([recipientId, { text, recording }]): UndeliverableItem => ({
      key: recipientId,
      recipientId,
      text: text.trim(),
      description: recording === null ? null : i18n.t('media.voice.name'),
      discard: () => discardDraft(recipientId),
    }));
  return [...messageItems, ...draftItems];
}
