import { hasSparkAction } from '@nearlight/common';
import { useAuthStore } from '../../core/authStore';
import { logError } from '../../core/logError';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { showToast } from '../../core/toastStore';
import { waitForValue } from '../../core/waitForValue';
import { i18n } from '../../locales/i18n';
import { openScreen } from '../../navigation/openScreen';
import { usePushHistoryStore, usePushStore, type PushResponse } from '../../stores/notifications/pushStore';
import { getServices } from '../services';
import { submitSpark } from '../sparks/submitSpark';
import { notificationList } from './notificationList';
import { openNotification } from './openNotification';

const MAX_HANDLED_KEY_COUNT = 100;

/** Discards a response that is not for the open account. It is not kept for a later sign-in. */
function rejectResponseForOtherUser(): void {
  const { pendingResponse } = usePushStore.getState();
  const { isRestored, userId } = useAuthStore.getState();
  if (pendingResponse === null || !isRestored || pendingResponse.data.recipientId === userId) return;
  usePushStore.setState({ pendingResponse: null });
  const group = pendingResponse.action === 'spark' ? 'sparks.toast' : 'notifications.openRejected';
  showToast(i18n.t(`${group}.${userId === null ? 'signedOut' : 'wrongAccount'}`), { tone: 'error' });
}

export function startPushResponses(): Unsubscribe {
  const { push } = getServices();
  const subscribeToAction = (action: PushResponse['action']) =>
    push.onAction(action, (data) => {
      usePushStore.setState({ pendingResponse: { action, data } });
      rejectResponseForOtherUser();
    });

  return combineSubscriptions([
    useAuthStore.subscribe(rejectResponseForOtherUser),
    subscribeToAction('open'),
    subscribeToAction('spark'),
    () => usePushStore.setState({ pendingResponse: null }),
  ]);
}

function formatResponseKey({ action, data }: PushResponse): string {
  return `${action}:${data.pushId}`;
}

function recordResponse(response: PushResponse): void {
  usePushHistoryStore.setState(({ handledResponseKeys }) => ({
    handledResponseKeys: [...handledResponseKeys, formatResponseKey(response)].slice(-MAX_HANDLED_KEY_COUNT),
  }));
}

/** Call once the navigator of an active account is mounted. */
export async function handlePendingResponse(): Promise<void> {
  const response = usePushStore.getState().pendingResponse;
  if (response === null) return;
  usePushStore.setState({ pendingResponse: null });
  const { action, data } = response;
  const { kind, actorId, momentId, pushId, recipientId } = data;
  const isRecipientSignedIn = () => useAuthStore.getState().userId === recipientId;
  const isHandled = usePushHistoryStore.getState().handledResponseKeys.includes(formatResponseKey(response));
  if (!isRecipientSignedIn() || isHandled) return;

  // Android leaves a notification in its list after an action.
  getServices()
    .push.dismiss((presented) => presented.pushId === pushId)
    .catch((error: unknown) => logError('Could not dismiss a push.', error));

  if (action === 'spark' && hasSparkAction(kind)) {
    // The notification's row shows the state of the Spark.
    openScreen('Notifications', undefined);
    // The server takes the band from the stored notification.
    const target = { userId: actorId, source: 'notification', band: null, momentId } as const;
    submitSpark(target, { requestId: pushId, accountId: recipientId });
    // Only after the Spark is queued, so that it is not lost if the app ends in between.
    return recordResponse(response);
  }
  recordResponse(response);
  // A push has no band. It comes from the stored notification, which may still be loading after a resume.
  const notification =
    kind === 'nearby'
      ? await waitForValue(notificationList.useStore, ({ items }) => items.find(({ id }) => id === data.notificationId))
      : undefined;
  if (isRecipientSignedIn()) openNotification({ ...data, band: notification?.band ?? null });
}
