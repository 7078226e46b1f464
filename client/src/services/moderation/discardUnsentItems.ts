import { discardDraft } from '../../stores/chat/draftStore';
import { setUltraDraft } from '../../stores/sparks/sparksStore';
import { messageOutbox } from '../chat/messageOutbox';
import { sparkOutbox } from '../sparks/sparkOutbox';

/** Deletes the drafts, queued messages and queued Spark for `userId`. Call it only at the signed-in user's request. */
export function discardUnsentItems(userId: string): void {
  messageOutbox.removeMatching(({ recipientId }) => recipientId === userId);
  sparkOutbox.removeMatching(({ target }) => target.userId === userId);
  discardDraft(userId);
  setUltraDraft(userId, undefined);
}
