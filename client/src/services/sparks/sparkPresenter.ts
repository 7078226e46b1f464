import type { ErrorDetails, SparkBalance } from '@nearlight/common';
import { getNow } from '../../core/clock';
import { getRejectionText } from '../../core/errorText';
import { playHaptic } from '../../core/haptics';
import type { Unsubscribe } from '../../core/subscriptions';
import { showToast } from '../../core/toastStore';
import { waitForValue } from '../../core/waitForValue';
import { formatDuration } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { openConversation } from '../../navigation/openConversation';
import { openStoreForSpark } from '../../navigation/openStore';
import { getCachedCard, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { useSparkOutcomeStore, type SparkOutcome } from '../../stores/sparks/sparkOutcomeStore';
import { closeUltraSheet, useSparkOverlayStore, type BurstKind } from '../../stores/sparks/sparkOverlayStore';
import { isBalanceRejection } from '../../stores/sparks/sparkStatus';

export function getRecipientName(userId: string): string {
  return getCachedCard(userId)?.displayName ?? i18n.t('sparks.unknownName');
}

export function playBurst(kind: BurstKind): void {
  playHaptic('success');
  useSparkOverlayStore.setState({ burst: { kind, startedAt: getNow() } });
}

function getRemainingText({ dailyRemaining, packBalance, ultraBalance }: SparkBalance, isUltra: boolean) {
  if (isUltra) return i18n.t('sparks.toast.ultraLeft', { count: ultraBalance });
  if (dailyRemaining === null) return null;
  if (dailyRemaining > 0) return i18n.t('sparks.toast.dailyLeft', { count: dailyRemaining });
  return packBalance > 0 ? i18n.t('sparks.toast.packLeft', { count: packBalance }) : i18n.t('sparks.toast.noneLeft');
}

/** `remainingMs` is Infinity for an indefinite cooldown. */
export function getCooldownText(remainingMs: number): string {
  return remainingMs === Infinity
    ? i18n.t('sparks.cooldown.indefinite')
    : i18n.t('sparks.cooldown.timed', { duration: formatDuration(remainingMs) });
}

export function getSparkRejectionText(rejection: ErrorDetails): string {
  return rejection.reason === 'sparkCooldown'
    ? getCooldownText(rejection.retryAfterMs ?? Infinity)
    : getRejectionText(rejection);
}

function isProfileOpen(userId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'ProfileDetail' && route.params.userId === userId;
}

function presentDelivery({ spark, response, isImmediate }: SparkOutcome & { kind: 'delivered' }, name: string): void {
  const isUltra = spark.ultraMessage !== null;
  switch (response.outcome) {
    case 'sent': {
      const parts = [
        i18n.t(isUltra ? 'sparks.toast.ultraSent' : 'sparks.toast.sent', { name }),
        getRemainingText(response.balance, isUltra),
        response.isMomentUnavailable && i18n.t('sparks.toast.momentUnavailable'),
      ];
      playBurst(isUltra ? 'ultra' : 'sent');
      return showToast(parts.filter(Boolean).join(' · '), { icon: isUltra ? 'star' : 'flash' });
    }
    case 'alreadyPending':
      return showToast(i18n.t('sparks.toast.alreadyPending', { name }), { icon: 'time' });
    case 'accepted':
    case 'chatOpen':
      if (response.outcome === 'accepted') playBurst('accepted');
      if (isImmediate) openConversation(response.chatId);
      return showToast(i18n.t(`sparks.toast.${response.outcome}`, { name }), { icon: 'chatbubble' });
  }
}

function presentRejection({ spark, rejection, isImmediate }: SparkOutcome & { kind: 'rejected' }, name: string): void {
  const { userId } = spark.target;
  if (isImmediate && isBalanceRejection(rejection)) return openStoreForSpark(userId, spark.ultraMessage !== null);
  playHaptic('error');
  if (rejection.reason === 'userUnavailable' && isProfileOpen(userId)) {
    // The profile's empty state shows the reason.
    return showToast(i18n.t('sparks.status.rejectedTitle'), { tone: 'error' });
  }
  const reason = getSparkRejectionText(rejection);
  showToast(isImmediate ? reason : i18n.t('sparks.toast.rejectedLater', { name, reason }), { tone: 'error' });
}

async function presentOutcome(outcome: SparkOutcome): Promise<void> {
  const { userId } = outcome.spark.target;
  const isSheetOpen = useSparkOverlayStore.getState().ultraTarget?.userId === userId;
  // The sheet shows this rejection beside the message.
  if (isSheetOpen && outcome.kind === 'rejected' && outcome.rejection.field === 'ultraMessage')
    return playHaptic('error');
  closeUltraSheet(userId);

  // After a push's action at a cold start, the recipient's card is still loading.
  if (outcome.kind === 'delivered' && !getCachedCard(userId)) {
    await waitForValue(useProfileCardStore, ({ entries, errors }) => entries[userId] ?? errors[userId]);
    if (useSparkOutcomeStore.getState().outcome !== outcome) return;
  }
  const name = getRecipientName(userId);
  if (outcome.kind === 'delivered') presentDelivery(outcome, name);
  else if (outcome.kind === 'rejected') presentRejection(outcome, name);
  else
    showToast(i18n.t(`sparks.toast.${outcome.kind}`, { name }), {
      icon: outcome.kind === 'queued' ? 'cloud-offline' : 'time',
    });
}

/** Turns each outcome of a Spark into a toast or a navigation. */
export function startSparkPresenter(): Unsubscribe {
  return useSparkOutcomeStore.subscribe(({ outcome }) => outcome && void presentOutcome(outcome));
}
