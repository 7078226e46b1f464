import { MINUTE_MS, type ApiResponse, type ErrorDetails, type SparkBalance } from '@nearlight/common';
import { playHaptic } from '../../components/shared/haptics';
import { getRefusalText } from '../../locales/errorText';
import { formatDuration } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { openConversation } from '../../navigation/openConversation';
import { openStoreForSpark } from '../../navigation/openStore';
import { removeUserFromCaches } from '../../stores/accountStore';
import { selectDraft, updateDraft, useDraftStore } from '../../stores/draftStore';
import { previewLookup } from '../../stores/momentLookups';
import { requestProfileCards, useProfileCardStore } from '../../stores/profileCardStore';
import { closeUltraSheet, useSparkOverlayStore, type BurstKind } from '../../stores/sparkOverlayStore';
import { setUltraDraft, storeServerAnswer } from '../../stores/sparksStore';
import { showToast } from '../../stores/toastStore';
import { isBalanceRefusal, type SparkStatus } from './sparkStatus';
import type { OutgoingSpark } from './sparkTarget';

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
  storeServerAnswer(userId, { status, expiresAt: Date.now() + durationMs });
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

export function getSparkRefusalText(refusal: ErrorDetails): string {
  return refusal.reason === 'sparkCooldown' && refusal.retryAfterMs !== undefined
    ? i18n.t('sparks.status.cooldownMessage', { duration: formatDuration(refusal.retryAfterMs) })
    : getRefusalText(refusal);
}

function isProfileOpen(userId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'ProfileDetail' && route.params.userId === userId;
}

export function reportSparkRefusal(
  { target: { userId }, ultraMessage }: OutgoingSpark,
  refusal: ErrorDetails,
  { isImmediate }: FeedbackOptions,
): void {
  const name = getRecipientName(userId);
  const reason = getSparkRefusalText(refusal);
  const isSheetOpen = useSparkOverlayStore.getState().ultraTarget?.userId === userId;
  // The sheet shows this refusal beside the message.
  if (isSheetOpen && refusal.field === 'ultraMessage') return playHaptic('error');
  closeUltraSheet(userId);

  if (isImmediate && isBalanceRefusal(refusal)) return openStoreForSpark(userId, ultraMessage !== null);
  if (refusal.reason === 'userUnavailable') removeUserFromCaches(userId);
  if (refusal.reason === 'verificationRequired') requestProfileCards([userId], 0);
  if (refusal.reason === 'sparkCooldown' && refusal.retryAfterMs !== undefined) {
    storeStatus(userId, { kind: 'cooldown', endsAt: Date.now() + refusal.retryAfterMs }, refusal.retryAfterMs);
  }
  playHaptic('error');
  if (refusal.reason === 'userUnavailable' && isProfileOpen(userId)) {
    // The profile's empty state shows the reason.
    return showToast(i18n.t('sparks.status.refusedTitle'), { tone: 'error' });
  }
  showToast(isImmediate ? reason : i18n.t('sparks.toast.refusedLater', { name, reason }), { tone: 'error' });
}
