import { MINUTE_MS, type ApiResponse, type ErrorDetails } from '@nearlight/common';
import { markUserUnavailable } from '../../core/availability';
import { getNow } from '../../core/clock';
import { selectDraft, updateDraft, useDraftStore } from '../../stores/chat/draftStore';
import { previewLookup } from '../../stores/moments/momentLookups';
import { requestProfileCards } from '../../stores/profile/profileCardStore';
import { setUltraDraft, storeServerResponse } from '../../stores/sparks/sparksStore';
import type { SparkStatus } from '../../stores/sparks/sparkStatus';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';

function storeStatus(userId: string, status: SparkStatus, durationMs = MINUTE_MS): void {
  storeServerResponse(userId, { status, expiresAt: getNow() + durationMs });
}

export function storeSparkResponse(
  { target: { userId, momentId }, ultraMessage }: OutgoingSpark,
  response: ApiResponse<'sendSpark'>,
): void {
  switch (response.outcome) {
    case 'sent':
      storeStatus(userId, { kind: 'pending', isUltra: ultraMessage !== null, expiresAt: null });
      setUltraDraft(userId, undefined);
      if (response.isMomentUnavailable) previewLookup.removeValues(({ id }) => id === momentId);
      return;
    case 'alreadyPending':
      return storeStatus(userId, { kind: 'pending', isUltra: false, expiresAt: null });
    case 'accepted':
    case 'chatOpen':
      storeStatus(userId, { kind: 'chatOpen', chatId: response.chatId });
      if (ultraMessage === null) return;
      // An Ultra Spark that ends in a chat is not sent or charged, so its message becomes the chat's draft.
      updateDraft(userId, { text: `${selectDraft(useDraftStore.getState(), userId).text} ${ultraMessage}`.trim() });
      setUltraDraft(userId, undefined);
  }
}

export function storeSparkRejection(
  { target: { userId } }: OutgoingSpark,
  { reason, retryAfterMs }: ErrorDetails,
): void {
  if (reason === 'userUnavailable') markUserUnavailable(userId);
  if (reason === 'verificationRequired') requestProfileCards([userId], 0);
  if (reason === 'sparkCooldown') {
    // The recipient can lift an indefinite cooldown at any time, so that one is kept for the default duration.
    storeStatus(userId, { kind: 'cooldown', endsAt: getNow() + (retryAfterMs ?? Infinity), cause: null }, retryAfterMs);
  }
}
