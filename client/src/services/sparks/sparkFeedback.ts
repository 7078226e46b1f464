import { MINUTE_MS, type ApiResponse, type ErrorDetails, type SparkBalance } from '@nearlight/common';
import { removeUserFromCaches } from '../../core/accountStore';
import { getRejectionText } from '../../core/errorText';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { formatDuration } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { openConversation } from '../../navigation/openConversation';
import { openStoreForSpark } from '../../navigation/openStore';
import { selectDraft, updateDraft, useDraftStore } from '../../stores/chat/draftStore';
import { previewLookup } from '../../stores/moments/momentLookups';
import { requestProfileCards, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { closeUltraSheet, useSparkOverlayStore, type BurstKind } from '../../stores/sparks/sparkOverlayStore';
import { setUltraDraft, storeServerResponse } from '../../stores/sparks/sparksStore';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { isBalanceRejection, type SparkStatus } from './sparkStatus';

/** `isImmediate` is false for a Spark that waited in the outbox. Its outcome must not navigate. */
interface FeedbackOptions {
  isImmediate: boolean;
}

/** A notification action can finish before the recipient's card has loaded. */
export function getRecipientName(userId: string): string {
  return useProfileCardStore.getState().entries[userId]?.card?.displayName ?? i18n.t('sparks.unknownName');
}

export function playBurst(kind: BurstKind): void {
  playHaptic('success');
  useSparkOverlayStore.setState({ burst: { kind, startedAt: Date.now() } });
}

function getRemainingText({ dailyRemaining, packBalance, ultraBalance }: SparkBalance, isUltra: boolean) {
  if (isUltra) return i18n.t('sparks.toast.ultraLeft', { count: ultraBalance });
  if (dailyRemaining === null) return null;
  if (dailyRemaining > 0) return i18n.t('sparks.toast.dailyLeft', { count: dailyRemaining });
  return packBalance > 0 ? i18n.t('sparks.toast.packLeft', { count: packBalance }) : i18n.t('sparks.toast.noneLeft');
}

function storeStatus(userId: string, status: SparkStatus, durationMs = MINUTE_MS): void {
  storeServerResponse(userId, { status, expiresAt: Date.now() + durationMs });
}

/** An Ultra Spark that ends in a chat is not sent or charged, so its message becomes the chat's draft. */
function moveMessageToChatDraft(userId: string, ultraMessage: string): void {
  const { text } = selectDraft(useDraftStore.getState(), userId);
  updateDraft(userId, { text: `${text} ${ultraMessage}`.trim() });
  setUltraDraft(userId, undefined);
}

export function reportSparkQueued(userId: string): void {
  closeUltraSheet(userId);
  showToast(i18n.t('sparks.toast.queued', { name: getRecipientName(userId) }), { icon: 'cloud-offline' });
}

export function reportSparkOutcome(
  { target: { userId, momentId }, ultraMessage }: OutgoingSpark,
  response: ApiResponse<'sendSpark'>,
  { isImmediate }: FeedbackOptions,
): void {
  const name = getRecipientName(userId);
  const isUltra = ultraMessage !== null;
  closeUltraSheet(userId);

  switch (response.outcome) {
    case 'sent': {
      const parts = [
        i18n.t(isUltra ? 'sparks.toast.ultraSent' : 'sparks.toast.sent', { name }),
        getRemainingText(response.balance, isUltra),
        response.isMomentGone && i18n.t('sparks.toast.momentGone'),
      ];
      storeStatus(userId, { kind: 'pending', isUltra, expiresAt: null });
      setUltraDraft(userId, undefined);
      if (response.isMomentGone) previewLookup.removeValues(({ id }) => id === momentId);
      playBurst(isUltra ? 'ultra' : 'sent');
      return showToast(parts.filter(Boolean).join(' · '), { icon: isUltra ? 'star' : 'flash' });
    }
    case 'alreadyPending':
      storeStatus(userId, { kind: 'pending', isUltra: false, expiresAt: null });
      return showToast(i18n.t('sparks.toast.alreadyPending', { name }), { icon: 'time' });
    case 'accepted':
    case 'chatOpen':
      storeStatus(userId, { kind: 'chatOpen', chatId: response.chatId });
      if (isUltra) moveMessageToChatDraft(userId, ultraMessage);
      if (response.outcome === 'accepted') playBurst('accepted');
      if (isImmediate) openConversation(response.chatId);
      return showToast(i18n.t(`sparks.toast.${response.outcome}`, { name }), { icon: 'chatbubble' });
  }
}

export function getSparkRejectionText(rejection: ErrorDetails): string {
  return rejection.reason === 'sparkCooldown' && rejection.retryAfterMs !== undefined
    ? i18n.t('sparks.status.cooldownMessage', { duration: formatDuration(rejection.retryAfterMs) })
    : getRejectionText(rejection);
}

function isProfileOpen(userId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'ProfileDetail' && route.params.userId === userId;
}

export function reportSparkRejection(
  { target: { userId }, ultraMessage }: OutgoingSpark,
  rejection: ErrorDetails,
  { isImmediate }: FeedbackOptions,
): void {
  const name = getRecipientName(userId);
  const reason = getSparkRejectionText(rejection);
  const isSheetOpen = useSparkOverlayStore.getState().ultraTarget?.userId === userId;
  // The sheet shows this rejection beside the message.
  if (isSheetOpen && rejection.field === 'ultraMessage') return playHaptic('error');
  closeUltraSheet(userId);

  if (isImmediate && isBalanceRejection(rejection)) return openStoreForSpark(userId, ultraMessage !== null);
  if (rejection.reason === 'userUnavailable') removeUserFromCaches(userId);
  if (rejection.reason === 'verificationRequired') requestProfileCards([userId], 0);
  if (rejection.reason === 'sparkCooldown' && rejection.retryAfterMs !== undefined) {
    storeStatus(userId, { kind: 'cooldown', endsAt: Date.now() + rejection.retryAfterMs }, rejection.retryAfterMs);
  }
  playHaptic('error');
  if (rejection.reason === 'userUnavailable' && isProfileOpen(userId)) {
    // The profile's empty state shows the reason.
    return showToast(i18n.t('sparks.status.rejectedTitle'), { tone: 'error' });
  }
  showToast(isImmediate ? reason : i18n.t('sparks.toast.rejectedLater', { name, reason }), { tone: 'error' });
}
